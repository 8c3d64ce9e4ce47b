import type { Badge, Staff } from '@vialtrail/core/contract/staff';
import { LIMITS } from '@vialtrail/core/limits';
import { ROLE_LABELS } from '@vialtrail/core/words/labels';

import { html, type Html } from '../../print/html';
import { printPage } from '../../print/page';
import { qrSvg } from '../../print/qr';
import { palette } from '../../theme/theme';

export type BadgeHolder = Staff & Badge & { temporaryPassword?: string };

const LONG_NAME_LENGTH = 50;

// The badge is the size of an ID card. The password is on a slip of its own, to be cut off.
const CSS = `
  .person { display: flex; gap: 0.25in; margin-bottom: 0.2in; break-inside: avoid; }
  .card { display: flex; flex-direction: column; justify-content: space-between; width: 3.375in; height: 2.125in; overflow: hidden; border: 1px solid ${palette.outline}; border-radius: 0.125in; overflow-wrap: anywhere; }
  .badge header { padding: 0.06in 0.14in; background: ${palette.accent}; color: ${palette.card}; font-size: 9pt; font-weight: 600; }
  .badge header, .slip h2 { flex: none; overflow: hidden; text-overflow: ellipsis; white-space: nowrap; }
  .identity { flex: 1; display: flex; align-items: center; justify-content: space-between; padding: 0 0.04in 0.04in 0.14in; }
  .identity .long-name { font-size: 7.5pt; }
  .slip { padding: 0.14in; border-style: dashed; }
  .qr { flex: none; width: 1.5in; text-align: center; }
  .qr svg { display: block; }
  h2, p { margin: 0; }
  h2 { font-size: 12pt; line-height: 1.2; }
  .muted { font-size: 8pt; }
  code { font: bold 10pt ui-monospace, Menlo, monospace; }
  .slip code { font-size: 12pt; }
`;

async function cardsOf(person: BadgeHolder, companyName: string): Promise<Html> {
  const { name, role, badge, qr, userId, temporaryPassword } = person;
  const slip = html`<div class="card slip">
    <h2>${name}</h2>
    <p><span class="muted">User ID</span><br /><code>${userId}</code></p>
    <p><span class="muted">Temporary password</span><br /><code>${temporaryPassword}</code></p>
    <p class="muted">
      Keep this apart from the badge. Sign in within ${String(LIMITS.temporaryPasswordDays)} days,
      then destroy it.
    </p>
  </div>`;
  return html`<section class="person">
    <div class="card badge">
      <header>${companyName}</header>
      <div class="identity">
        <div>
          <h2 class="${name.length > LONG_NAME_LENGTH ? 'long-name' : ''}">${name}</h2>
          <p>${ROLE_LABELS[role]}</p>
        </div>
        <div class="qr">${await qrSvg(qr)}<code>${badge}</code></div>
      </div>
    </div>
    ${temporaryPassword && slip}
  </section>`;
}

export async function badgePage(people: BadgeHolder[], companyName: string): Promise<string> {
  const cards = await Promise.all(people.map((person) => cardsOf(person, companyName)));
  return printPage({ title: 'Staff badges', css: CSS, body: html`${cards}` });
}
