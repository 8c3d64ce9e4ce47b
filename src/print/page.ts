import { palette } from '../theme/theme';

import { html, type Html } from './html';

const BASE_CSS = `
  @page { margin: 0.5in; }
  * { box-sizing: border-box; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
  body { margin: 0; color: ${palette.ink}; font: 10pt/1.35 system-ui, sans-serif; font-variant-numeric: tabular-nums; }
  .muted { color: ${palette.muted}; }
`;

interface PrintedPage {
  title: string;
  /** Our own rules, never a user's text: they are not escaped. */
  css: string;
  body: Html;
}

/** A whole document, for the device to print or turn into a PDF. */
export function printPage({ title, css, body }: PrintedPage): string {
  const style: Html = { markup: `<style>${BASE_CSS}${css}</style>` };
  return html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${title}</title>
        ${style}
      </head>
      <body>
        ${body}
      </body>
    </html>`.markup;
}
