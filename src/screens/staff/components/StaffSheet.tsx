import type { CredentialedStaff, Staff } from '@vialtrail/core/contract/staff';
import { LIMITS } from '@vialtrail/core/limits';
import { choicesOf, ROLE_LABELS } from '@vialtrail/core/words/labels';
import { countText } from '@vialtrail/core/words/quantities';
import type { ReactElement } from 'react';

import type { SheetEvents } from '../../../components/directory/RecordSheet';
import { sortedBy } from '../../../components/directory/sortedBy';
import {
  Button,
  ChoiceChips,
  FieldRow,
  Notice,
  Select,
  Sheet,
  SwitchRow,
  TextField,
  useFormFields,
} from '../../../components/shared';
import type { Picture } from '../../../device/device';
import { useStockOf } from '../../../hooks/directory/useStockOf';
import { useLedger } from '../../../hooks/ledger/useLedger';
import { useStaffSave } from '../../../hooks/staff/useStaffEdits';

import { PhotoField } from './PhotoField';

const ROLE_HINTS = {
  admin: 'Uses this app, and can see every record and change every setting.',
  field: 'Uses the field app, and signs or witnesses here with a badge.',
};

interface Props extends SheetEvents<Staff | CredentialedStaff> {
  person?: Staff;
}

export function StaffSheet({ person, onClose, onSaved }: Props): ReactElement {
  const { account, units } = useLedger();
  const held = useStockOf('custodianId', person?.id);
  const saving = useStaffSave();
  const form = useFormFields({
    name: person?.name ?? '',
    role: person?.role ?? 'field',
    unitId: person?.unitId ?? null,
    active: person?.active ?? true,
    photoUrl: person?.photoUrl ?? null,
    userId: '',
    newPhoto: null as Picture | null,
  });
  const { userId, newPhoto, ...fields } = form.values;
  const isSelf = person?.id === account.id;
  const offeredUnits = sortedBy(units.values(), (unit) => unit.name)
    .filter((unit) => unit.active || unit.id === person?.unitId)
    .map((unit) => ({ value: unit.id, label: unit.name }));

  const save = (): void => {
    if (!form.check({ name: !fields.name.trim() && 'Enter a name' })) return;
    saving.mutate(
      { person, fields: { ...fields, userId: userId.trim() || undefined }, newPhoto },
      {
        onError: form.fail,
        onSuccess: (saved) => {
          onClose();
          onSaved?.(saved);
        },
      },
    );
  };

  return (
    <Sheet
      title={person ? 'Edit staff' : 'Add staff'}
      onClose={onClose}
      dirty={form.dirty}
      error={form.failure}
      footer={<Button icon="checkmark" label="Save" busy={saving.isPending} onPress={save} />}
    >
      <TextField
        autoFocus={!person}
        label="Name"
        autoCapitalize="words"
        maxLength={LIMITS.name}
        {...form.field('name')}
      />
      <ChoiceChips
        label="Role"
        hint={isSelf ? 'Another administrator can change your role.' : ROLE_HINTS[fields.role]}
        disabled={isSelf}
        options={choicesOf(ROLE_LABELS)}
        {...form.field('role')}
      />
      <FieldRow>
        <Select
          label="Unit"
          options={[{ value: null, label: 'No unit' }, ...offeredUnits]}
          {...form.field('unitId')}
        />
        {!person && (
          <TextField
            optional
            label="User ID"
            placeholder="Made for you if left empty"
            autoCapitalize="none"
            autoComplete="off"
            maxLength={LIMITS.code}
            {...form.field('userId')}
          />
        )}
      </FieldRow>
      <PhotoField
        photoUrl={newPhoto?.uri ?? fields.photoUrl}
        onCapture={(photo) => form.change({ newPhoto: photo })}
        onRemove={() => form.change({ newPhoto: null, photoUrl: null })}
      />
      {person && !isSelf && (
        <SwitchRow
          label="Active"
          hint="Turning this off signs them out immediately, and their badge stops working."
          {...form.field('active')}
        />
      )}
      {!fields.active && held.length > 0 && (
        <Notice
          tone="amber"
          message={`They still hold ${countText(held.length, 'item')}, which you can hand over in their place.`}
        />
      )}
    </Sheet>
  );
}
