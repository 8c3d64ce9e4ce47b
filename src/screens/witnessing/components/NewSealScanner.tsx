import { drugMatcher } from '@vialtrail/core/codes/catalogue';
import { usedSealMessage } from '@vialtrail/core/custody/entries/sealing';
import { sealKey } from '@vialtrail/core/custody/seals';
import { type ReactElement, useState } from 'react';

import { type Scan, Scanner } from '../../../components/capture/Scanner';
import { useFacts } from '../../../hooks/ledger/useFacts';
import { useLedger } from '../../../hooks/ledger/useLedger';
import { asSeal } from '../logic/stock';

interface Props {
  label: string;
  hint?: string;
  error?: string;
  compact?: boolean;
  /** Seals that this action already has in hand. */
  taken?: (string | undefined)[];
  onSeal: (seal: Scan) => void;
  onTextChange?: (text: string) => void;
}

/** Reads a seal that is about to be put on, and turns away a code that is something else. */
export function NewSealScanner({ taken = [], error, onSeal, ...scanner }: Props): ReactElement {
  const { drugs, staffByBadge } = useLedger();
  const facts = useFacts();
  const [problem, setProblem] = useState<string | null>(null);

  const objectionTo = (code: string): string | null => {
    const key = sealKey(code);
    if (taken.some((seal) => seal && sealKey(seal) === key))
      return `You have scanned ${code} already`;
    if (facts().usedSeals.has(key)) return usedSealMessage(code);
    if (staffByBadge(code)) return 'That is a badge, not a seal';
    return drugMatcher(drugs.values())(code)[0] ? 'That is the pack’s barcode, not a seal' : null;
  };
  const read = (scan: Scan): void => {
    const seal = asSeal(scan);
    const objection = objectionTo(seal.code);
    setProblem(objection);
    if (!objection) onSeal(seal);
  };

  return <Scanner {...scanner} error={problem ?? error} onScan={read} />;
}
