import type { Entry } from '@vialtrail/core/contract/actions';
import type { Item, Kit } from '@vialtrail/core/contract/stock';
import { ownLabel, sealKey } from '@vialtrail/core/custody/seals';
import { midSentence } from '@vialtrail/core/words/phrases';
import { useState } from 'react';

import type { Scan } from '../../../components/capture/Scanner';
import { Notice } from '../../../components/shared';
import { useLedger } from '../../../hooks/ledger/useLedger';
import { OldSealStep } from '../../reseal/components/OldSealStep';
import { type Flow, NewSealScanner, type OwnStep, placeOf, StepPane } from '../../witnessing';
import { isShut } from '../kitEntries';

interface KitSeal {
  /** Null for a kit that is open already. */
  opening: OwnStep | null;
  closing: (taken?: string[]) => OwnStep;
  code: string | undefined;
  entriesOver: (contents: Item[], note: string) => Entry[];
}

/** Checks a kit's seal before it is cut, and puts a new one on what the kit then holds. */
export function useKitSeal(flow: Flow, kit: Kit): KitSeal {
  const kitWord = midSentence(useLedger().company.policy.words.kit);
  const [found, setFound] = useState<Scan | null>();
  const [newSeal, setNewSeal] = useState<Scan>();
  const shut = isShut(kit);
  const mismatch = shut && sealKey(found?.code ?? '') !== sealKey(kit.seal ?? '');
  const scanAgain = (): void => setFound(undefined);

  const opening: OwnStep = {
    key: 'old seal',
    title: `Old ${kitWord} seal`,
    icon: 'lock-open',
    summary: found
      ? `${found.code} ${mismatch ? 'doesn’t match' : 'matches'}`
      : 'Missing or unreadable',
    done: found !== undefined,
    flagged: mismatch,
    reopen: scanAgain,
    body: <OldSealStep title={`Scan the ${kitWord}’s old seal`} onFound={setFound} />,
  };

  return {
    opening: shut ? opening : null,
    code: newSeal?.code,
    closing: (taken = []) => ({
      key: 'new seal',
      title: `New ${kitWord} seal`,
      icon: 'lock-closed',
      summary: newSeal?.code,
      done: newSeal !== undefined,
      reopen: () => setNewSeal(undefined),
      body: (
        <StepPane
          title={`Scan the ${kitWord}’s new seal`}
          hint="Put it on once you have both counted."
        >
          {mismatch && (
            <Notice
              tone="amber"
              title={`The old seal should have been ${kit.seal}`}
              message="The admins will be told. If it was misread, tap to scan it again."
              onPress={scanAgain}
            />
          )}
          <NewSealScanner
            label="New seal number"
            taken={[found?.code, ...taken]}
            onSeal={setNewSeal}
          />
        </StepPane>
      ),
    }),
    entriesOver: (contents, note) =>
      contents.map((item) => ({
        type: 'seal_replaced',
        ...placeOf(item),
        kitId: kit.id,
        scannedSeal: kit.itemIds.includes(item.id) ? found?.code : undefined,
        // Until the seal is scanned a made-up one stands in, so that the earlier steps can be checked.
        newSeal: newSeal?.code ?? ownLabel(flow.idFor('seal')),
        sealTyped: found?.typed || newSeal?.typed,
        note,
      })),
  };
}
