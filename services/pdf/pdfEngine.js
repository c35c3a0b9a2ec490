// Prints on the phone itself with expo-print, so it needs no connection.

import { Buffer } from 'buffer';
import { File } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';

import { createProposalPdf } from '@lib/pdf/createProposalPdf';
import { PAGE_MARGINS, PAGE_SIZE } from '@lib/pdf/pageLayout';
import { createSerialQueue } from '@services/sync';

// iOS reads `margins`, and Android the style sheet's @page rule. `textZoom` keeps Android's
// font size setting out of the PDF. `base64` is for Expo Go on Android, which denies access to the
// printed file and reports it as missing.
const PRINT_OPTIONS = { ...PAGE_SIZE, margins: PAGE_MARGINS, textZoom: 100, base64: true };
const PRINT_TIMEOUT_MS = 60_000;

const runInOrder = createSerialQueue();

async function printToBytes(html) {
  const { uri, base64 } = await printToFileAsync({ html, ...PRINT_OPTIONS });
  const file = new File(uri);
  if (file.exists) file.delete();
  return Buffer.from(base64, 'base64');
}

// The native call never settles if its WebView ends early, which would block every later send.
function printWithTimeout(html) {
  let timer;
  return new Promise((resolve, reject) => {
    const error = new Error(`printToFileAsync did not settle in ${PRINT_TIMEOUT_MS} ms.`);
    timer = setTimeout(() => reject(error), PRINT_TIMEOUT_MS);
    printToBytes(html).then(resolve, reject);
  }).finally(() => clearTimeout(timer));
}

// On Android, concurrent calls can hang, as when a queued send prints beside a preview.
function printHtml(html) {
  return runInOrder(() => printWithTimeout(html));
}

export function printPdf(sources) {
  return createProposalPdf({ ...sources, printHtml });
}
