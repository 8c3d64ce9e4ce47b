import { expect, type Page } from '@playwright/test';

import { capturePrintedPage } from '../support/tablet';

interface Choices {
  range?: '7 days' | '30 days' | '1 year' | '2 years';
  schedules?: 'Schedule II' | 'Schedules III–V';
}

/** Opens a report or record by its name in the Reports tab, such as "Register" or "Dose log". */
export async function openRecord(page: Page, name: string, choices: Choices = {}) {
  await page.getByRole('tab', { name: 'Reports' }).click();
  await page
    .getByRole('button')
    .filter({ has: page.getByText(name, { exact: true }) })
    .click();
  for (const choice of Object.values(choices)) {
    await page.getByRole('radio', { name: choice, exact: true }).click();
  }
}

/** Takes an inventory of stock that has all been counted today, and leaves it open. */
export async function takeInventory(
  page: Page,
  moment: 'Opening of business' | 'Close of business',
) {
  await openRecord(page, 'Inventories');
  await page.getByRole('button', { name: 'Take inventory' }).click();
  await page.getByRole('radio', { name: moment }).click();
  await page.getByRole('button', { name: 'Record inventory' }).click();
  await expect(page.getByRole('heading', { name: /^(Initial|Biennial) inventory$/ })).toBeVisible();
}

/**
 * Exports the open record as a PDF and reads it. `tables` has the rows under each table's title,
 * and a row has each cell's first line under its column's heading in lower case,
 * with its `section` and all its `text`.
 */
export async function readPrintedRecord(page: Page) {
  const tab = await capturePrintedPage(page.getByRole('button', { name: 'Export PDF' }));
  const printed = await tab.evaluate(() => {
    const tables: Record<string, Record<string, string>[]> = {};
    for (const table of document.querySelectorAll('table')) {
      const headings = [...table.querySelectorAll('th')].map((head) =>
        head.innerText.split('\n')[0]?.toLowerCase(),
      );
      const section = table.querySelector('thead td')?.textContent;
      const rows = (tables[table.ariaLabel ?? ''] ??= []);
      for (const row of table.querySelectorAll<HTMLTableRowElement>('tbody tr')) {
        const cells = [...row.cells].map((cell, index) => [
          headings[index],
          cell.innerText.split('\n')[0],
        ]);
        rows.push({ ...Object.fromEntries(cells), section, text: row.innerText });
      }
    }
    return { text: document.body.innerText, tables, pictures: document.images.length };
  });
  await tab.close();
  return printed;
}
