import { midSentence } from '@vialtrail/core/words/phrases';
import type { ReactElement } from 'react';

import { Button } from '../../../components/shared';
import { useLedger } from '../../../hooks/ledger/useLedger';
import type { Flow } from '../hooks/useFlow';
import type { PlannedPart } from '../logic/progress';

import { BadgeScanner } from './BadgeScanner';
import { StepPane } from './StepPane';

export function BadgeStep({ flow, part }: { flow: Flow; part: PlannedPart }): ReactElement {
  const { account, staff } = useLedger();
  const expected = staff.get(part.plan.expectedId ?? '');
  const role = midSentence(part.role);
  const unnamedSigner = part.party === 'witness' ? 'A second staff member' : `The ${role}`;
  const standsIn = expected !== undefined && expected.id !== account.id;

  return (
    <StepPane
      title={`Scan the ${role}’s badge`}
      hint={`${expected?.name ?? unnamedSigner} shows their badge, then signs.`}
      secondary={
        !part.objectionTo(account) && (
          <Button
            variant="secondary"
            icon="person-outline"
            label={standsIn ? `Act for ${expected.name}, who is away` : `Sign as ${account.name}`}
            onPress={() => flow.setSigner(part.party, { staffId: account.id })}
          />
        )
      }
    >
      <BadgeScanner
        objectionTo={part.objectionTo}
        onShown={(signer) => flow.setSigner(part.party, signer)}
      />
    </StepPane>
  );
}
