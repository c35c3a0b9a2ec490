// Prints on the phone itself with expo-print, so it needs no connection.

import { File } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';

import { createProposalPdf } from '@lib/pdf/createProposalPdf';
import { PAGE_MARGINS, PAGE_SIZE } from '@lib/pdf/pageLayout';

// iOS reads `margins`, and Android the style sheet's @page rule. `textZoom` keeps Android's
// font size setting out of the PDF.
const PRINT_OPTIONS = { ...PAGE_SIZE, margins: PAGE_MARGINS, textZoom: 100 };

async function printHtml(html) {
  const { uri } = await printToFileAsync({ html, ...PRINT_OPTIONS });
  const file = new File(uri);
  const bytes = await file.bytes();
  file.delete();
  return bytes;
}

export function printPdf(sources) {
  return createProposalPdf({ ...sources, printHtml });
}
