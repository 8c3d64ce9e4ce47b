import type { LineError } from '@vialtrail/core/contract/imports';
import type { ReactElement } from 'react';

import { Row } from '../../../components/shared';

export function LineErrorRow({ error }: { error: LineError }): ReactElement {
  return (
    <Row
      icon="alert-circle"
      tone="red"
      title={`Line ${error.line}`}
      subtitle={error.message}
      pill={{ label: 'Skipped', tone: 'red' }}
    />
  );
}
