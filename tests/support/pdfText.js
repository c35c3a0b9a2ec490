// Extracts the text of a PDF.

import { getDocument, VerbosityLevel } from 'pdfjs-dist/legacy/build/pdf.mjs';

async function readPageText(pdf, pageNumber) {
  const { items } = await (await pdf.getPage(pageNumber)).getTextContent();
  const text = items.map(({ str, hasEOL }) => (hasEOL ? `${str} ` : str)).join('');
  return text.replace(/\s+/g, ' ').trim();
}

/** Resolves to the text of each page, with every run of white space as one space. */
export async function readPdfPages(bytes) {
  // pdf.js detaches the buffer that it is given, so it gets a copy.
  const data = new Uint8Array(bytes);
  const pdf = await getDocument({ data, verbosity: VerbosityLevel.ERRORS }).promise;
  const pageNumbers = Array.from({ length: pdf.numPages }, (_, index) => index + 1);
  const pages = await Promise.all(pageNumbers.map((pageNumber) => readPageText(pdf, pageNumber)));
  await pdf.destroy();
  return pages;
}
