import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Locator } from '@playwright/test';

// AxeBuilder evaluates axe's 1.3 MB source twice per scan unless `axeSource` replaces it.
const NO_OP_SCRIPT = ';';

/** Waits for `content` and every loading skeleton, then fails on serious or critical violations. */
export async function checkAccessibility(content: Locator) {
  const page = content.page();
  await expect(content.filter({ visible: true }).first()).toBeVisible();
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toHaveCount(0);

  const isAxeLoaded = await page.evaluate(() => 'axe' in window);
  const axeSource = isAxeLoaded ? NO_OP_SCRIPT : undefined;
  const { violations } = await new AxeBuilder({ page, axeSource })
    // Legacy mode avoids a helper tab per scan. It skips cross-origin frames; the app has none.
    .setLegacyMode()
    .options({ reporter: 'no-passes' })
    // This slow rule has moderate impact, so it cannot fail the check.
    .disableRules('region')
    .analyze();
  const findings = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, help, nodes }) => nodes.map((node) => `${id}: ${help}: ${node.html}`));
  expect.soft(findings, `axe violations at ${content}`).toEqual([]);
}
