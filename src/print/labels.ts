import type { Drug, Unit } from '@vialtrail/core/contract/directory';
import type { Item } from '@vialtrail/core/contract/stock';
import { dateText } from '@vialtrail/core/words/dates';

import { type Html, html } from './html';
import { printPage } from './page';
import { qrSvg } from './qr';

// The common US Letter sheet of thirty address labels, each 2⅝ by 1 inch.
export const LABEL_SIDE_MARGIN = 13.5;
/** A longer seal or lot number wraps, so its label uses smaller type to stay within one inch. */
const MAX_SINGLE_LINE_LENGTH = 16;
const CSS = `
  @page { size: letter; margin: 0.5in ${LABEL_SIDE_MARGIN}pt 0.4in; }
  main { width: 8.125in; font-size: 0; }
  .label { display: inline-flex; vertical-align: top; align-items: center; width: 2.625in; height: 1in; margin-right: 0.125in; padding-right: 0.06in; overflow: hidden; break-inside: avoid; font-size: 7.5pt; line-height: 1.25; overflow-wrap: anywhere; }
  .label:nth-child(3n) { margin-right: 0; }
  .qr { flex: none; width: 0.92in; height: 0.92in; }
  .text { min-width: 0; }
  .drug { display: -webkit-box; -webkit-box-orient: vertical; -webkit-line-clamp: 2; overflow: hidden; }
  .truncated { display: block; overflow: hidden; text-overflow: ellipsis; white-space: nowrap; }
  .code { font-size: 10pt; font-weight: 700; word-break: break-all; }
  .compact, .compact .code { font-size: 6pt; line-height: 1.1; }
`;

async function labelOf(item: Item, drug?: Drug, destination?: Unit): Promise<Html> {
  const isCompact = Math.max(item.bagSeal.length, item.lotNo.length) > MAX_SINGLE_LINE_LENGTH;
  return html`<div class="label">
    <div class="qr">${await qrSvg(item.bagSeal)}</div>
    <div class="text ${isCompact ? 'compact' : ''}">
      <div class="code">${item.bagSeal}</div>
      <div class="drug">${drug?.name}</div>
      <div class="truncated">${drug && `C-${drug.schedule} · ${drug.concentration}`}</div>
      <div>Lot ${item.lotNo}</div>
      <div>Expires ${dateText(item.expiry)}</div>
      <b class="truncated">${destination && `For ${destination.name}`}</b>
    </div>
  </div>`;
}

/** A sheet with a QR label for each item. It gives no quantity, since counts are blind. */
export async function labelSheet(
  items: Item[],
  drugs: ReadonlyMap<string, Drug>,
  units: ReadonlyMap<string, Unit>,
): Promise<string> {
  const labels = await Promise.all(
    items.map((item) => labelOf(item, drugs.get(item.drugId), units.get(item.toUnitId ?? ''))),
  );
  return printPage({ title: 'Stock labels', css: CSS, body: html`<main>${labels}</main>` });
}
