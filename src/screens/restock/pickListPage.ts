import { dateText, dateTimeText } from '@vialtrail/core/words/dates';
import { dotted } from '@vialtrail/core/words/phrases';

import { type Html, html } from '../../print/html';
import { printPage } from '../../print/page';
import type { Ledger } from '../../sync/ledger/ledger';
import { palette } from '../../theme/theme';
import { wantWords } from '../picking/pickWords';

import type { Delivery } from './deliveries';

const CSS = `
h1 { margin: 0; font-size: 18pt; }
h2 { margin: 0; font-size: 12pt; }
table { width: 100%; border-collapse: collapse; table-layout: fixed; }
th, td { padding: 5pt 4pt; border-bottom: 1px solid ${palette.line}; text-align: left; overflow-wrap: anywhere; }
tr, table + table { break-inside: avoid; }
.unit { padding: 18pt 0 4pt; border: 0; }
.tick { width: 22pt; }
.drug { width: 30%; }
.seal { width: 22%; }
.expiry { width: 15%; }
.take { width: 15%; text-align: right; font-weight: 700; }
.box { width: 11pt; height: 11pt; border: 1px solid; }
`;

function renderDelivery({ unit, picks, unmet }: Delivery, drugs: Ledger['drugs']): Html {
  const taken = picks.map(({ item, qty }) => {
    const { title, value } = wantWords({ drugId: item.drugId, qty }, drugs);
    return html`<tr>
      <td><div class="box"></div></td>
      <td>${title}</td>
      <td>${item.bagSeal}</td>
      <td>${item.lotNo}</td>
      <td>${dateText(item.expiry)}</td>
      <td class="take">${value}</td>
    </tr>`;
  });
  const lacking = unmet.map((want) => {
    const { title, value } = wantWords(want, drugs);
    return html`<tr class="muted">
      <td></td>
      <td>${title}</td>
      <td colspan="4">Not enough in stock: ${value} short</td>
    </tr>`;
  });
  // The unit's name is in `thead` so that it repeats after a page break.
  return html`<table>
    <colgroup>
      <col class="tick" />
      <col class="drug" />
      <col class="seal" />
      <col />
      <col class="expiry" />
      <col class="take" />
    </colgroup>
    <thead>
      <tr>
        <th colspan="6" class="unit"><h2>${unit.name}</h2></th>
      </tr>
      <tr>
        <th></th>
        <th>Drug</th>
        <th>Seal or label</th>
        <th>Lot</th>
        <th>Expires</th>
        <th class="take">Take</th>
      </tr>
    </thead>
    ${taken}${lacking}
  </table>`;
}

export function pickListPage(
  source: string,
  deliveries: Delivery[],
  { company, drugs }: Ledger,
  now: string,
): string {
  return printPage({
    title: 'Pick list',
    css: CSS,
    body: html`<h1>Pick list from ${source}</h1>
      <div class="muted">${dotted(company.name, dateTimeText(now, company.timeZone))}</div>
      ${deliveries.map((delivery) => renderDelivery(delivery, drugs))}`,
  });
}
