import { scannedText } from '@vialtrail/core/codes/gs1';
import type { BadgedStaff } from '@vialtrail/core/contract/staff';
import { midSentence } from '@vialtrail/core/words/phrases';
import { type ReactElement, useState } from 'react';

import { Scanner } from '../../../components/capture/Scanner';
import { Button } from '../../../components/shared';
import { useLedger } from '../../../hooks/ledger/useLedger';
import type { Flow } from '../hooks/useFlow';
import type { PlannedPart } from '../logic/progress';
import { UNKNOWN_BADGE } from '../logic/signers';

import { StepPane } from './StepPane';

export function BadgeStep({ flow, part }: { flow: Flow; part: PlannedPart }): ReactElement {
  const { account, staff, staffByBadge } = useLedger();
  const [problem, setProblem] = useState<string | null>(null);
  const expected = staff.get(part.plan.expectedId ?? '');
  const standsIn = expected !== undefined && expected.id !== account.id;

  const identify = (person: BadgedStaff | undefined, typed: boolean): void => {
    const objection = person ? part.objectionTo(person) : UNKNOWN_BADGE;
    setProblem(objection);
    // The code alone: a badge's QR can also hold an enrolment token.
    if (person && !objection)
      flow.setSigner(part.party, { staffId: person.id, badge: { code: person.badge, typed } });
  };

  return (
    <StepPane
      title={`Scan the ${midSentence(part.role)}’s badge`}
      hint={
        expected
          ? `${expected.name} shows their badge, then signs.`
          : 'Any other active member of staff can sign.'
      }
      secondary={
        !part.objectionTo(account) && (
          <Button
            variant="secondary"
            icon="person-outline"
            label={standsIn ? `Sign for ${expected.name}, who is away` : `Sign as ${account.name}`}
            onPress={() => flow.setSigner(part.party, { staffId: account.id })}
          />
        )
      }
    >
      <Scanner
        label="Badge code"
        error={problem}
        onScan={({ code, typed }) => identify(staffByBadge(scannedText(code)), typed)}
      />
    </StepPane>
  );
}
