import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import type {
  FillImport,
  FillPreview,
  FillPreviewQuery,
  FillsImported,
} from '@vialtrail/core/contract/fills';

import type { ApiError } from '../../api/apiError';
import { postFillFile, postFills } from '../../api/endpoints/fills';
import { uploadPicture } from '../../api/endpoints/media';
import { refetchHistory } from '../../api/queryClient';
import type { Picture } from '../../device/device';
import { useDevice } from '../../device/useDevice';
import { useRefreshLedger } from '../ledger/useRefreshLedger';
import { useServices } from '../useServices';

export interface FillFile extends FillPreviewQuery {
  uri: string;
  name: string;
}

export function useFillPreview(): UseMutationResult<FillPreview, ApiError, FillFile> {
  const { files } = useDevice();
  return useMutation({
    mutationFn: async ({ uri, dateOrder, unitId }) =>
      postFillFile(await files.uploadPart({ uri, mimeType: 'text/csv' }), { dateOrder, unitId }),
  });
}

type SignedFills = Omit<FillImport, 'deviceId' | 'at'> & { signature: Picture };

export function useFillImport(): UseMutationResult<FillsImported, ApiError, SignedFills> {
  const { files } = useDevice();
  const { deviceId } = useServices();
  const refresh = useRefreshLedger();
  return useMutation({
    mutationFn: async ({ signature, actor, ...fills }) => {
      const signatureUrl = await uploadPicture(await files.uploadPart(signature));
      const at = new Date().toISOString();
      return postFills({ ...fills, deviceId, at, actor: { ...actor, signatureUrl } });
    },
    onSuccess: () => {
      void refetchHistory();
      return refresh();
    },
  });
}
