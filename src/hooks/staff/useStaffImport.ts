import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import type {
  StaffImported,
  StaffImportRow,
  StaffPreview,
} from '@vialtrail/core/contract/staffImport';
import { useState } from 'react';

import type { ApiError } from '../../api/apiError';
import { postStaffFile, postStaffRows } from '../../api/endpoints/staff';
import { useDevice } from '../../device/useDevice';
import { useRefreshLedger } from '../ledger/useRefreshLedger';

// Small enough that the progress bar keeps moving on a slow connection.
const BATCH_ROWS = 100;

export function useStaffPreview(): UseMutationResult<
  StaffPreview,
  ApiError,
  { uri: string; name: string }
> {
  const { files } = useDevice();
  return useMutation({
    mutationFn: async ({ uri }) =>
      postStaffFile(await files.uploadPart({ uri, mimeType: 'text/csv' })),
  });
}

export interface StaffImportRun extends StaffImported {
  status: 'idle' | 'pending' | 'error' | 'success';
  failure: ApiError | null;
  /** How many rows the server has answered for. */
  sent: number;
  /** Starts, or carries on after a failure. */
  run: () => void;
}

export function useStaffImport(rows: StaffImportRow[]): StaffImportRun {
  const refresh = useRefreshLedger();
  const [progress, setProgress] = useState<StaffImported & { sent: number }>({
    created: [],
    errors: [],
    sent: 0,
  });

  const { status, error, mutate } = useMutation({
    mutationFn: async () => {
      for (let from = progress.sent; from < rows.length; from += BATCH_ROWS) {
        const batch = rows.slice(from, from + BATCH_ROWS);
        const { created, errors } = await postStaffRows(batch);
        setProgress((before) => ({
          created: [...before.created, ...created],
          errors: [...before.errors, ...errors],
          sent: from + batch.length,
        }));
      }
    },
    onSettled: () => refresh(),
  });

  return { ...progress, status, failure: error, run: () => mutate() };
}
