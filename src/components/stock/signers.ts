import type { CustodyEvent } from '@vialtrail/core/contract/events';

interface EventSigner {
  part: string;
  staffId: string;
  name: string;
  signatureUrl: string;
  photoUrl: string | null;
  statement: string | null;
}

export function signersOf(event: CustodyEvent): EventSigner[] {
  const { witnessId, witnessName, witnessSignatureUrl } = event;
  const partOf = (staffId: string, otherwise: string): string => {
    if (!event.details.faceToFace) return otherwise;
    return staffId === event.toStaffId ? 'Receiver' : 'Releaser';
  };
  const actor = {
    part: partOf(event.actorId, 'Signed by'),
    staffId: event.actorId,
    name: event.actorName,
    signatureUrl: event.signatureUrl,
    photoUrl: event.actorPhotoUrl,
    statement: event.actorStatement,
  };
  if (!witnessId || !witnessName || !witnessSignatureUrl) return [actor];
  return [
    actor,
    {
      part: partOf(witnessId, 'Witness'),
      staffId: witnessId,
      name: witnessName,
      signatureUrl: witnessSignatureUrl,
      photoUrl: event.witnessPhotoUrl,
      statement: event.witnessStatement,
    },
  ];
}
