import { capitalised } from '@vialtrail/core/words/phrases';
import type { ReactElement, ReactNode } from 'react';

import type { DirectoryEdit, Resource, RowOf } from '../../api/endpoints/directory';
import { changedFields } from '../../hooks/directory/changedFields';
import { useDirectorySave } from '../../hooks/directory/useDirectorySave';
import { Button, type FormFields, Sheet, showToast } from '../shared';

export interface SheetEvents<Saved> {
  onClose: () => void;
  onSaved?: (record: Saved) => void;
}

interface Props<Name extends Resource, Values> extends SheetEvents<RowOf<Name>> {
  resource: Name;
  noun: string;
  /** Undefined for a new record. */
  record: RowOf<Name> | undefined;
  form: FormFields<Values>;
  /** Shown when the person tries to save. */
  problems: Parameters<FormFields<NoInfer<Values>>['check']>[0];
  fields: DirectoryEdit<Name>['fields'];
  children: ReactNode;
}

/** Adds or edits one record of the directory. */
export function RecordSheet<Name extends Resource, Values>({
  resource,
  noun,
  record,
  form,
  problems,
  fields,
  onClose,
  onSaved,
  children,
}: Props<Name, Values>): ReactElement {
  const saving = useDirectorySave(resource);

  const save = (): void => {
    if (!form.check(problems)) return;
    saving.mutate(
      { id: record?.id, fields: record ? changedFields(record, fields) : fields },
      {
        onError: form.fail,
        onSuccess: (saved) => {
          showToast(`${capitalised(noun)} ${record ? 'saved' : 'added'}`);
          onClose();
          onSaved?.(saved);
        },
      },
    );
  };

  return (
    <Sheet
      title={`${record ? 'Edit' : 'Add'} ${noun}`}
      onClose={onClose}
      dirty={form.dirty}
      error={form.failure}
      footer={<Button icon="checkmark" label="Save" busy={saving.isPending} onPress={save} />}
    >
      {children}
    </Sheet>
  );
}
