import type { CustodyEvent } from '@vialtrail/core/contract/events';

import { column } from '../reports/machinery/columns';

export const SIGNATURE_COLUMNS = [
  column.text('actor', 'Signed by', { width: 150 }),
  column.picture('signatureUrl', 'Signature', { under: true }),
  column.text('witness', 'Witness', { width: 150, collapsedPrefix: 'With ' }),
  column.picture('witnessSignatureUrl', 'Witness’s signature', { under: true }),
];

export function signaturesOf(event: CustodyEvent): Record<string, string | null> {
  const { actorName, signatureUrl, witnessName, witnessSignatureUrl } = event;
  return { actor: actorName, signatureUrl, witness: witnessName, witnessSignatureUrl };
}
