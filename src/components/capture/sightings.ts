const OUT_OF_VIEW_MS = 2000;

/** A camera reports a code for as long as it sees it. It is new again once it has left the view. */
export function createSightings(): (code: string, now: number) => boolean {
  const lastSeen = new Map<string, number>();
  return (code, now) => {
    for (const [seen, at] of lastSeen) if (now - at > OUT_OF_VIEW_MS) lastSeen.delete(seen);
    const isNew = !lastSeen.has(code);
    lastSeen.set(code, now);
    return isNew;
  };
}
