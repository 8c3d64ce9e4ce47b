import sharp from 'sharp';

import { equip } from '../../server/test/support/custody';

import { button, describeLoss, enterSeal, field, signAs } from './steps/witnessing';
import { drawSignature, openSignedIn, SIZES } from './support/tablet';
import { expect, test } from './support/test';

test('a refused code stays in its field, and the next scan replaces it', async ({
  page,
  agency,
  server,
}) => {
  const item = await (await equip(agency, server.clock)).receive();
  await openSignedIn(page, agency.admin);
  await button(page, 'Record loss').click();

  await enterSeal(page, 'S-MISTYPED');
  await expect(page.getByRole('alert')).toBeVisible();
  await expect(field(page, 'Seal number')).toHaveValue('S-MISTYPED');

  await page.keyboard.type(`${item.bagSeal}\n`);
  await expect(field(page, 'Quantity')).toBeVisible();
});

test('a dot is no signature, and a signature outlasts a turn to a narrow screen', async ({
  page,
  agency,
  server,
}) => {
  const { receive, medic } = await equip(agency, server.clock);
  const { bagSeal } = await receive();
  await openSignedIn(page, agency.admin);
  await button(page, 'Record loss').click();
  await describeLoss(page, { seal: bagSeal, kind: 'Breakage', qty: 1, reason: 'Dropped' });

  const pad = page.locator('canvas');
  await pad.click();
  await expect(page.getByText('too small to be a signature')).toBeVisible();
  await button(page, 'Clear signature').click();

  await drawSignature(page);
  await page.setViewportSize(SIZES.phone);
  await expect.poll(async () => Number(await pad.getAttribute('width'))).toBeLessThan(390);
  const ink = await pad.evaluate((canvas: HTMLCanvasElement) => canvas.toDataURL().split(',')[1]);
  const { info } = await sharp(Buffer.from(ink, 'base64'))
    .trim()
    .toBuffer({ resolveWithObject: true });
  expect(info.width).toBeGreaterThan(200);
  expect(info.width).toBeLessThan(Number(await pad.getAttribute('width')));

  await button(page, 'Continue').click();
  await signAs(page, medic, 'Record breakage');
  await expect(page.getByText('Saved on the server')).toBeVisible();
});
