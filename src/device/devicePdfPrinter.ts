import { printToFileAsync } from 'expo-print';

import type { PdfPrinter } from '../services/documentServices';

/** In points. */
const A4_SIZE = { width: 595, height: 842 };
/** In points. Only iOS reads this option; Android applies the `@page` rule of the document. */
const PAGE_MARGINS = { top: 54, right: 48, bottom: 54, left: 48 };

export const devicePdfPrinter: PdfPrinter = {
  async printToFile(html) {
    const { uri } = await printToFileAsync({ html, ...A4_SIZE, margins: PAGE_MARGINS });
    return uri;
  },
};
