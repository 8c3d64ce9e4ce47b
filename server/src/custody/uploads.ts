import type { Action } from '@vialtrail/core/contract/actions';
import { refusal } from '@vialtrail/core/custody/refusals';

import { HttpError } from '../http/errors';
import { isSignature, mediaIdOf, mediaUrl } from '../media/references';

import type { Loaded } from './facts';
import { refused } from './refused';

/** The addresses of a request's pictures. */
export interface Evidence {
  signatures: string[];
  photos: string[];
}

export function evidenceOf({ actor, witness, entries }: Action): Evidence {
  const signers = witness ? [actor, witness] : [actor];
  return {
    signatures: signers.map((signer) => signer.signatureUrl),
    photos: [...new Set([...signers, ...entries].flatMap(({ photoUrl }) => photoUrl ?? []))],
  };
}

export function uploadIdsOf({ signatures, photos }: Evidence): string[] {
  return [...signatures, ...photos].flatMap((url) => mediaIdOf(url) ?? []);
}

/** Each picture must be this company's own upload, made for this request alone. */
export function checkUploads({ signatures, photos }: Evidence, { uploads }: Loaded): void {
  // By exact address, or one picture could serve two signers under two spellings of its id.
  const byUrl = new Map(uploads.map((upload) => [mediaUrl(upload.id), upload]));
  for (const url of [...signatures, ...photos]) {
    const upload = byUrl.get(url);
    if (!upload)
      throw new HttpError(422, 'upload_missing', 'A signature or photo has not been uploaded');
    if (upload.actionId) throw refused(refusal('evidence_reused'));
    if (signatures.includes(url) && !isSignature(upload)) {
      throw new HttpError(422, 'signature_blank', 'A signature is blank. Sign again');
    }
  }
}
