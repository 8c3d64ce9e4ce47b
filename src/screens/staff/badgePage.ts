import type { Badge, Staff } from '@vialtrail/core/contract/staff';
import { LIMITS } from '@vialtrail/core/limits';
import { ROLE_LABELS } from '@vialtrail/core/words/labels';

import { html, type Html } from '../../print/html';
import { printPage } from '../../print/page';
import { qrSvg } from '../../print/qr';
import { palette } from '../../theme/theme';

export type BadgeHolder = Staff & Badge & { temporaryPassword?: string };

// The badge is the size of an ID card. The password is on a slip of its own, to be cut off.
const CSS = `
  .person { display: flex; gap: 0.25in; margin-bottom: 0.2in; break-inside: avoid; }
  .card { width: 3.375in; min-height: 2.125in; padding: 0.14in; border: 1px solid ${palette.outline}; border-radius: 0.125in; overflow-wrap: anywhere; }
  .badge { display: flex; gap: 0.06in; border-left: 0.1in solid ${palette.accent}; }
  .words, .slip { display: flex; flex-direction: column; justify-content: space-between; }
  .words { flex: 1; }
  .slip { border-style: dashed; }
  .qr { width: 1.5in; align-self: center; text-align: center; }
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
      <div class="words">
        <p class="muted">${companyName}</p>
        <div>
          <h2>${name}</h2>
          <p>${ROLE_LABELS[role]}</p>
        </div>
        <p class="muted">Vialtrail</p>
      </div>
      <div class="qr">${await qrSvg(qr)}<code>${badge}</code></div>
    </div>
    ${temporaryPassword && slip}
  </section>`;
}

export async function badgePage(people: BadgeHolder[], companyName: string): Promise<string> {
  const cards = await Promise.all(people.map((person) => cardsOf(person, companyName)));
  return printPage({ title: 'Staff badges', css: CSS, body: html`${cards}` });
}
