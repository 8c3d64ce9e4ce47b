import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import {
  fetchPrintableReport,
  fetchReportCsv,
  type ReportRequest,
} from '../../api/endpoints/reports';
import { showToast } from '../../components/shared';
import { useDevice } from '../../device/useDevice';
import { reportDocument } from '../../print/report';

export function usePdfExport(): UseMutationResult<void, Error, ReportRequest> {
  const { documents } = useDevice();
  return useMutation({
    mutationFn: async (request) =>
      documents.sharePdf(reportDocument(await fetchPrintableReport(request))),
  });
}

export function useCsvExport(): UseMutationResult<
  void,
  Error,
  ReportRequest & { fileName: string }
> {
  const { documents } = useDevice();
  return useMutation({
    mutationFn: async (request) =>
      documents.shareText({
        fileName: `${request.fileName}.csv`,
        mimeType: 'text/csv',
        text: await fetchReportCsv(request),
      }),
  });
}

/** Shares an item's whole chain as a PDF, with every signature and photo. */
export function useCustodyRecordExport(): (itemId: string) => void {
  const { mutateAsync } = usePdfExport();
  return (itemId) => {
    showToast('Preparing the custody record');
    mutateAsync({ path: '/records/item', params: { itemId } }).catch((error: Error) =>
      showToast(error.message, 'red'),
    );
  };
}
