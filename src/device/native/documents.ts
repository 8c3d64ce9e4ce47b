import { File, Paths } from 'expo-file-system';
import * as Print from 'expo-print';
import { shareAsync } from 'expo-sharing';

import type { Documents, HtmlDocument } from '../device';

// US Letter, in points. iOS takes its margins from here, and Android from the page's own CSS.
const PORTRAIT = { width: 612, height: 792 };
const LANDSCAPE = { width: 792, height: 612 };
const MARGIN = 36;

const PRINT_SHEET_CLOSED = 'ERR_PRINT_INCOMPLETE';

// Brackets and the like go too: Android parses a file's address as a strict URI.
function outgoingFile(fileName: string): File {
  return new File(Paths.cache, fileName.replace(/[\\/:*?"<>|%#[\]{}^`]/g, '-'));
}

async function renderPdf({ html, landscape, sideMargin = MARGIN }: HtmlDocument): Promise<File> {
  const size = landscape ? LANDSCAPE : PORTRAIT;
  const margins = { top: MARGIN, bottom: MARGIN, left: sideMargin, right: sideMargin };
  const { uri } = await Print.printToFileAsync({ html, ...size, margins });
  return new File(uri);
}

export const documents: Documents = {
  async shareText({ fileName, mimeType, text }) {
    const file = outgoingFile(fileName);
    file.write(text);
    await shareAsync(file.uri, { mimeType, dialogTitle: fileName });
  },

  async sharePdf({ fileName, ...document }) {
    const pdf = await renderPdf(document);
    const file = outgoingFile(fileName);
    await pdf.move(file, { overwrite: true });
    await shareAsync(file.uri, { mimeType: 'application/pdf', dialogTitle: fileName });
  },

  async print(document) {
    const { uri } = await renderPdf(document);
    const orientation = Print.Orientation[document.landscape ? 'landscape' : 'portrait'];
    await Print.printAsync({ uri, orientation }).catch((error: Error & { code?: string }) => {
      if (error.code !== PRINT_SHEET_CLOSED) throw error;
    });
  },
};
