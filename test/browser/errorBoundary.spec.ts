import { test } from './steps/equipped';
import { openSignedIn } from './support/tablet';
import { expect } from './support/test';

test('the app recovers from an error thrown during render', async ({ page, custody }) => {
  await custody.receive();
  const malformedPage = { rows: [null], next: null };
  await page.route(/custody-events.*itemId=/, (route) => route.fulfill({ json: malformedPage }));
  await openSignedIn(page, custody.admin);
  await page.getByRole('tab', { name: 'Inventory' }).click();
  await expect(page.getByText('This screen stopped working')).toBeVisible();

  await page.unrouteAll();
  await page.getByRole('button', { name: 'Start again' }).click();
  await page.getByRole('tab', { name: 'Inventory' }).click();
  await expect(page.getByRole('article')).toContainText('10 vials received');
});
