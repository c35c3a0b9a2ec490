// Everything that needs pdf-lib or the embedded fonts. It is one lazy chunk, because the web build
// moves code that two lazy chunks share into the first load.

export { renderProposalHtml } from '@lib/document/html/proposalHtml';
export { inspectPdf } from '@lib/pdf/inspectPdf';

export { printPdf } from './pdfEngine';
