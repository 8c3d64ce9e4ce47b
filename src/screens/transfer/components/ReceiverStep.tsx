import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { ChoiceChips, FieldRow, Notice, Select } from '../../../components/shared';
import { useHolderChoices } from '../../../hooks/ledger/useHolderChoices';
import { BadgeScanner, type Flow, FormStep, type Stock } from '../../witnessing';
import type { Destination } from '../hooks/useDestination';

export const RECEIVER_STEP = 'receiver';

const WAYS = [
  { value: true, label: 'Face to face' },
  { value: false, label: 'Accepted later' },
];
const ANYONE = { value: null, label: 'Anyone at the unit' };

interface Props {
  flow: Flow;
  destination: Destination;
  stock: Stock;
}

export function ReceiverStep({ flow, destination, stock }: Props): ReactElement {
  const { form, faceToFace, toStaffId, toUnitId } = destination;
  const { navigate } = useNavigation();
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
      {stock.kit?.opened && (
        <Notice
          tone="amber"
          title={`${stock.name} has been opened since it was sealed`}
          message="Tap to put a new seal on first."
          onPress={() => navigate('ReplaceSeal', { kitId: stock.id })}
        />
      )}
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
            id === stock.items[0].custodianId
              ? `${name} holds it now. Scan the badge of whoever takes it.`
              : null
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
