import type { ReactElement } from 'react';

import { EmptyState } from '../../../components/shared';
import { inCustody, useOpenPlace } from '../../../navigation/places';
import { FormStep } from '../../witnessing';

export function LatestFillsStep(): ReactElement {
  const open = useOpenPlace();
  return (
    <FormStep continueLabel="Fills are up to date">
      <EmptyState
        icon="document-attach-outline"
        title="Import the latest fills first"
        message="A fill that has left the shelf but is not on the record would show as a shortage."
        action={{ label: 'Import fills', onPress: () => open(inCustody({ screen: 'FillImport' })) }}
      />
    </FormStep>
  );
}
