import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import type { CredentialedStaff, NewStaff, Staff } from '@vialtrail/core/contract/staff';

import type { ApiError } from '../../api/apiError';
import { uploadPicture } from '../../api/endpoints/media';
import { patchStaff, postPasswordReset, postStaff } from '../../api/endpoints/staff';
import type { Picture } from '../../device/device';
import { useDevice } from '../../device/useDevice';
import { changedFields } from '../directory/changedFields';
import { useRefreshLedger } from '../ledger/useRefreshLedger';

interface StaffEdit {
  /** Undefined for a new person. */
  person?: Staff;
  fields: NewStaff;
  newPhoto: Picture | null;
}

export function useStaffSave(): UseMutationResult<Staff | CredentialedStaff, ApiError, StaffEdit> {
  const { files } = useDevice();
  const refresh = useRefreshLedger();
  return useMutation({
    gcTime: 0,
    mutationFn: async ({ person, fields, newPhoto }) => {
      const photoUrl = newPhoto
        ? await uploadPicture(await files.uploadPart(newPhoto))
        : fields.photoUrl;
      return person
        ? patchStaff(person.id, changedFields(person, { ...fields, photoUrl }))
        : postStaff({ ...fields, photoUrl });
    },
    onSuccess: () => refresh(),
  });
}

export function usePasswordReset(id: string): UseMutationResult<CredentialedStaff, ApiError, void> {
  return useMutation({ gcTime: 0, mutationFn: () => postPasswordReset(id) });
}
