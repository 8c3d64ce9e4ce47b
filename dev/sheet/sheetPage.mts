import { readFileSync } from 'node:fs';

import bwipjs from 'bwip-js/node';

import { html, type Html } from '../../src/print/html';
import { LOGIN_HEADINGS, loginCells } from '../launch/welcome.mts';
import type { SampleLogin } from '../samples/loadSamples.mts';

import type { Label } from './labels.mts';

const css = readFileSync(new URL('sheet.css', import.meta.url), 'utf8');

interface Sheet {
  organisations: { id: string; name: string }[];
  shownId: string | undefined;
  labels: Record<string, Label[]>;
  logins: SampleLogin[];
}

function labelCard({ title, details, code, symbol }: Label): Html {
  return html`<li>
    ${{ markup: bwipjs.toSVG(symbol) }}
    <div>
      <h3>${title}</h3>
      ${details.map((detail) => html`<p class="muted">${detail}</p>`)}
    </div>
    <button value="${code}" onclick="navigator.clipboard.writeText(value)">
      ${code.split(/(?=\()/).map((field) => html`${field}<wbr />`)}
    </button>
  </li>`;
}

function labelSection([heading, labels]: [string, Label[]]): Html | null {
  if (labels.length === 0) return null;
  return html`<h2>${heading}</h2>
    <ul>
      ${labels.map(labelCard)}
    </ul>`;
}

export function sheetPage({ organisations, shownId, labels, logins }: Sheet): string {
  const links = organisations.map(
    ({ id, name }) =>
      html`<a href="?company=${id}" aria-current="${String(id === shownId)}">${name}</a>`,
  );
  const loginRows = logins.map(
    (login) =>
      html`<tr>
        ${loginCells(login).map((cell) => html`<td>${cell}</td>`)}
      </tr>`,
  );
  return html`<!doctype html>
    <html lang="en">
      <head>
        <meta name="viewport" content="width=device-width" />
        <title>Vialtrail sample codes</title>
        <link rel="icon" href="data:," />
        ${{ markup: `<style>${css}</style>` }}
      </head>
      <body>
        <main>
          <h1>Badges, seals and packs</h1>
          <p class="muted">
            Click a code to copy it, then paste it beside the app’s camera. Or print this page and
            scan it. Reload for the latest seals and counts. When the app asks for a photo, choose
            any picture, or <a href="portrait.png" download>save this one</a>.
          </p>
          <nav>${links}</nav>
          ${Object.entries(labels).map(labelSection)}
          <h2>Test logins</h2>
          <table>
            <tr>
              ${LOGIN_HEADINGS.map((heading) => html`<th>${heading}</th>`)}
            </tr>
            ${loginRows}
          </table>
        </main>
      </body>
    </html>`.markup;
}
