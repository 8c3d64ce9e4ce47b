import { scannedText } from '@vialtrail/core/codes/gs1';
import type { BadgedStaff } from '@vialtrail/core/contract/staff';
import { type ReactElement, useState } from 'react';

import { type Scan, Scanner } from '../../../components/capture/Scanner';
import { useLedger } from '../../../hooks/ledger/useLedger';

interface Props {
  compact?: boolean;
  objectionTo: (person: BadgedStaff) => string | null;
  onShown: (signer: { staffId: string; badge: Scan }) => void;
}

export function BadgeScanner({ compact, objectionTo, onShown }: Props): ReactElement {
  const { staffByBadge } = useLedger();
  const [problem, setProblem] = useState<string | null>(null);

  const read = ({ code, typed }: Scan): void => {
    const person = staffByBadge(scannedText(code));
    if (!person) return setProblem('No one has that badge. Scan it again, or type its code.');
    const objection = person.active ? objectionTo(person) : `${person.name} is no longer active`;
    setProblem(objection);
    // The code alone is kept: a badge's QR can also hold an enrolment token.
    if (!objection) onShown({ staffId: person.id, badge: { code: person.badge, typed } });
  };

  return <Scanner label="Badge code" compact={compact} error={problem} onScan={read} />;
}
