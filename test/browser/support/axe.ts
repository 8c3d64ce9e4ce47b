import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Locator } from '@playwright/test';

/** Waits for `content` and every loading skeleton, then fails on serious or critical violations. */
export async function checkAccessibility(content: Locator) {
  const page = content.page();
  await expect(content.filter({ visible: true }).first()).toBeVisible();
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toHaveCount(0);

  const { violations } = await new AxeBuilder({ page })
    // Legacy mode avoids a helper tab per scan. It skips cross-origin frames; the app has none.
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .analyze();
  const findings = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html} ${node.failureSummary}`));
  expect.soft(findings, `axe violations at ${content}`).toEqual([]);
}
