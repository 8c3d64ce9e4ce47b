import type { Kit } from '@vialtrail/core/contract/stock';
import type { Picked } from '@vialtrail/core/stock/picking';
import { midSentence } from '@vialtrail/core/words/phrases';
import { countText } from '@vialtrail/core/words/quantities';
import { type ComponentProps, type ReactElement, useState } from 'react';

import { CheckRow } from '../../../components/shared';
import { useLedger } from '../../../hooks/ledger/useLedger';
import { drawPicks } from '../../picking/draw';
import { NewLabelsButton } from '../../picking/NewLabelsButton';
import { useResealing } from '../../picking/useResealing';
import { holderWords } from '../../transfer/shipments';
import { attest, type Flow, FormStep, plain, stockById, WitnessingFlow } from '../../witnessing';
import { useKitSeal } from '../hooks/useKitSeal';
import { packingUnitId, packInto } from '../kitEntries';

interface Props {
  flow: Flow;
  kit: Kit;
  title: string;
  picks: Picked[];
  /** Why the kit gets a new seal. */
  note: string;
  dirty?: boolean;
  /** The step that settles the picks. */
  choosing: ComponentProps<typeof FormStep>;
}

/** Splits the picks off, brings them to the kit, packs them and seals it, as one action. */
export function PackingFlow({
  flow,
  kit,
  title,
  picks,
  note,
  dirty,
  choosing,
}: Props): ReactElement {
  const ledger = useLedger();
  const [holderAway, setHolderAway] = useState(false);
  const draw = drawPicks(picks, flow.idFor);
  const bags = useResealing(draw.opened);
  const seal = useKitSeal(flow, kit);

  const inside = stockById(ledger, kit.id)?.items ?? [];
  const added = draw.parts.map(({ item }) => item);
  const travels = added.some(({ unitId }) => unitId !== packingUnitId(kit, added));
  const holder = inside.length > 0 ? ledger.staff.get(kit.custodianId ?? '') : undefined;
  const packerId = flow.signers.actor.staffId ?? ledger.account.id;
  const awaited = travels && holder?.active && holder.id !== packerId ? holder : undefined;
  const receiver = holderAway ? undefined : awaited;
  const closing = seal.closing(bags.newSeals);

  return (
    <WitnessingFlow
      flow={flow}
      plan={{
        title,
        subtitle: holder && `Held by ${holderWords(ledger, holder.id, kit.unitId)}`,
        steps: [
          {
            key: 'picks',
            title: 'What goes in',
            icon: 'list',
            summary: countText(new Set(added.map(({ drugId }) => drugId)).size, 'drug'),
            body: (
              <FormStep {...choosing} blocksOnRefusal>
                {choosing.children}
                {awaited && (
                  <CheckRow
                    label={`${awaited.name} is away`}
                    hint="Otherwise they sign for the stock as its new holder."
                    value={holderAway}
                    onChange={setHolderAway}
                  />
                )}
              </FormStep>
            ),
          },
          bags.step,
          seal.opening,
          closing,
        ],
        sealsBefore: (bags.step ?? seal.opening ?? closing).key,
        // The record says which numbered vial went in, so each one is scanned.
        alsoScans: ({ type }) => type === 'packed',
        outline: [{ type: 'seal_replaced' }],
        entries: (actorId) => {
          if (added.length === 0) return [];
          const { entries, packed } = packInto(kit, added, receiver?.id ?? actorId);
          return [
            ...draw.splits,
            ...entries,
            ...seal.entriesOver([...inside, ...packed], note),
            ...bags.entries,
          ];
        },
        count: {
          first: true,
          pileOf: bags.pileOf,
          prompt: `Count what is in the ${midSentence(ledger.company.policy.words.kit)}`,
        },
        actor: {
          role: 'Packer',
          statement: ({ counted }) =>
            attest`I packed ${plain(kit.name)}, counted ${counted} in it, and put on seal ${seal.code}.`,
        },
        witness: {
          role: receiver ? 'Holder' : 'Witness',
          expectedId: receiver?.id,
          statement: ({ actorName, counted }) =>
            attest`I counted ${counted} in ${plain(kit.name)}, and watched ${plain(actorName)} put on seal ${seal.code}.${
              receiver && plain(' I take responsibility for this stock.')
            }`,
        },
        confirmLabel: 'Pack and seal',
        receipt: {
          title: `${kit.name} is packed`,
          message: `Now under seal ${seal.code}.`,
          lists: ({ kitId }) => kitId === kit.id,
          followUp: (changes) => <NewLabelsButton changes={changes} />,
        },
        dirty,
      }}
    />
  );
}
