import type { FillError } from '@vialtrail/core/contract/fills';
import type { ReactElement } from 'react';

import { Button, Row } from '../../../components/shared';
import { LineErrorRow } from '../../staff/components/LineErrorRow';

interface Props {
  error: FillError;
  onLink: (ndc: string) => void;
}

export function FillErrorRow({ error, onLink }: Props): ReactElement {
  const { line, message, unknownNdc } = error;
  if (!unknownNdc) return <LineErrorRow error={error} />;
  return (
    <Row
      icon="help-circle"
      tone="red"
      title={`Line ${line}`}
      subtitle={message}
      trailing={
        <Button
          variant="secondary"
          label="Link"
          spokenLabel={`Link ${unknownNdc} to a drug`}
          onPress={() => onLink(unknownNdc)}
        />
      }
    />
  );
}
