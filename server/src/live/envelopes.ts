import type { Announcement } from '../announcer';

// A NOTIFY payload must stay under 8,000 bytes. In base64 a character is a byte.
const PIECES = /.{1,7900}/g;

/** Cuts a batch into payloads. Sent in one transaction, they arrive together and in order. */
export function pack(origin: string, batch: Announcement[]): string[] {
  const pieces = Buffer.from(JSON.stringify(batch)).toString('base64').match(PIECES) ?? [];
  return pieces.map((piece, index) => `${origin} ${index} ${pieces.length} ${piece}`);
}

/** Gives a function that takes payloads and returns each whole batch from another origin. */
export function unpacker(ownOrigin: string): (payload: string) => Announcement[] {
  let pieces: string[] = [];
  return (payload) => {
    const [origin, index, total, piece = ''] = payload.split(' ');
    if (origin === ownOrigin) return [];
    if (index === '0') pieces = [];
    pieces.push(piece);
    if (pieces.length !== Number(total)) return [];
    return JSON.parse(Buffer.from(pieces.join(''), 'base64').toString()) as Announcement[];
  };
}
