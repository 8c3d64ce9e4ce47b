import type { ReactElement } from 'react';

import { type Scan, Scanner } from '../../../components/capture/Scanner';
import { Button } from '../../../components/shared';
import { asSeal, StepPane } from '../../witnessing';

export function OldSealStep({ onFound }: { onFound: (seal: Scan | null) => void }): ReactElement {
  return (
    <StepPane
      title="Scan the old seal"
      hint="The number that you find is kept, even if it is not the one on the record."
      secondary={
        <Button
          variant="secondary"
          label="It is missing or unreadable"
          onPress={() => onFound(null)}
        />
      }
    >
      <Scanner label="Old seal number" onScan={(scan) => onFound(asSeal(scan))} />
    </StepPane>
  );
}
