import { expect, type Locator } from '@playwright/test';

function getTextsTopToBottom(rows: Locator) {
  return rows.evaluateAll((elements) =>
    elements
      .sort((a, b) => a.getBoundingClientRect().top - b.getBoundingClientRect().top)
      .map((element) => element.textContent),
  );
}

/**
 * Expects one row per pattern, from top to bottom. `toHaveText` compares in DOM order, which for
 * FlashList's recycled cells depends on the order in which the rows arrived.
 */
export async function expectRowsInOrder(rows: Locator, patterns: RegExp[]) {
  await expect
    .poll(() => getTextsTopToBottom(rows))
    .toEqual(patterns.map((pattern) => expect.stringMatching(pattern)));
}
