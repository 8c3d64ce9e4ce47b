import type { Documents, HtmlDocument } from '../../src/device/device';

function addressOf(text: string, type: string): string {
  return URL.createObjectURL(new Blob([text], { type }));
}

/** Opens the page in a tab with the browser's print dialog, which also saves it as a PDF. */
async function openForPrinting({ html, landscape }: HtmlDocument): Promise<void> {
  const paper = `<style>@page { size: letter ${landscape ? 'landscape' : 'portrait'} }</style>`;
  const tab = window.open(addressOf(html + paper, 'text/html;charset=utf-8'));
  if (!tab) throw new Error('Allow pop-ups for this page, then try again.');
  tab.addEventListener('load', () => tab.print());
}

export const documents: Documents = {
  async shareText({ fileName, mimeType, text }) {
    const link = document.createElement('a');
    link.href = addressOf(text, mimeType);
    link.download = fileName;
    link.click();
    URL.revokeObjectURL(link.href);
  },
  sharePdf: openForPrinting,
  print: openForPrinting,
};
