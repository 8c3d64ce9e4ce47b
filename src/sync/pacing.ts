/** One run at a time. Calls made during a run share the next one, so each sees a fresh start. */
export function coalesced(task: () => Promise<void>): () => Promise<void> {
  let last: Promise<unknown> = Promise.resolve();
  let next: Promise<void> | null = null;
  return () => {
    if (next) return next;
    next = last.then(() => {
      next = null;
      return task();
    });
    last = Promise.allSettled([next]);
    return next;
  };
}

export function pause(ms: number): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, ms));
}

/** The first call runs at once, and a burst then costs one run per rest. */
export function paced(task: () => Promise<void>, restMs: number): () => void {
  const run = coalesced(() => task().finally(() => pause(restMs)));
  return () => void run();
}

/** Doubles up to half a minute, spread out so that a station's tablets do not retry together. */
export function backoffMs(failures: number): number {
  return Math.min(1000 * 2 ** failures, 30_000) * (0.5 + Math.random() / 2);
}
