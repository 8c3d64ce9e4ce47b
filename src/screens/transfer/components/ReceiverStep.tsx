import type { ReactElement } from 'react';

import { ChoiceChips, FieldRow, Select } from '../../../components/shared';
import { useHolderChoices } from '../../../hooks/ledger/useHolderChoices';
import { BadgeScanner, type Flow, FormStep } from '../../witnessing';
import type { Destination } from '../hooks/useDestination';

export const RECEIVER_STEP = 'receiver';

const WAYS = [
  { value: true, label: 'Face to face' },
  { value: false, label: 'Send, to be accepted later' },
];
const ANYONE = { value: null, label: 'Anyone at the unit' };

interface Props {
  flow: Flow;
  destination: Destination;
  custodianId: string | undefined;
}

export function ReceiverStep({ flow, destination, custodianId }: Props): ReactElement {
  const { form, faceToFace, toStaffId, toUnitId } = destination;
  const { units, people } = useHolderChoices();

  // A badge that was shown for the old choice says nothing of the new one.
  const redirect: typeof form.change = (changes) => {
    form.change(changes);
    flow.setSigner('witness', {});
  };

  return (
    <FormStep
      title="Who takes it?"
      hint={
        faceToFace
          ? 'Scan the receiver’s badge, or choose them below.'
          : 'It stays the releaser’s responsibility until it is accepted.'
      }
      validate={() =>
        form.check({
          toStaffId: faceToFace && !toStaffId && 'Scan a badge or choose the receiver',
          toUnitId: !faceToFace && !toUnitId && 'Choose a unit or a receiver',
        })
      }
    >
      <ChoiceChips
        label="How"
        options={WAYS}
        value={faceToFace}
        onChange={(way) => redirect({ faceToFace: way })}
      />
      {faceToFace && (
        <BadgeScanner
          compact
          objectionTo={({ id, name }) =>
            id === custodianId ? `${name} holds it now. Scan the badge of whoever takes it.` : null
          }
          onShown={(signer) => {
            form.change({ toStaffId: signer.staffId });
            flow.setSigner('witness', signer);
            flow.pass(RECEIVER_STEP);
          }}
        />
      )}
      <FieldRow>
        <Select<string | null>
          label="Receiver"
          options={faceToFace ? people : [ANYONE, ...people]}
          {...form.field('toStaffId')}
          onChange={(id) => redirect({ toStaffId: id })}
        />
        <Select
          label="Receiving unit"
          options={units}
          {...form.field('toUnitId')}
          value={toUnitId}
        />
      </FieldRow>
    </FormStep>
  );
}
