import type { Page } from '@playwright/test';

/** The taps that the work takes. Pen strokes and typing are not taps. */
export async function countTaps(page: Page, work: () => Promise<void>) {
  const tally = await page.evaluateHandle(() => {
    const seen = { taps: 0 };
    const count = ({ target }: Event) => (seen.taps += target instanceof HTMLCanvasElement ? 0 : 1);
    document.addEventListener('pointerdown', count, true);
    return seen;
  });
  await work();
  return (await tally.jsonValue()).taps;
}
