import type { ReactElement } from 'react';

import { type Scan, Scanner } from '../../../components/capture/Scanner';
import { Button } from '../../../components/shared';
import { asSeal, StepPane } from '../../witnessing';

interface Props {
  title: string;
  onFound: (seal: Scan | null) => void;
}

export function OldSealStep({ title, onFound }: Props): ReactElement {
  return (
    <StepPane
      title={title}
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
