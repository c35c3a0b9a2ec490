// Opens an uploaded PDF, or gives the reason why it cannot be merged into a proposal.

import { PDFDocument } from '@cantoo/pdf-lib';

const MARKER_SEARCH_BYTE_COUNT = 4096;

const PROBLEMS = {
  notPdf: 'This file is not a PDF.',
  damaged: 'This PDF is damaged or incomplete. Save or download it again.',
  locked: 'This PDF is locked with a password. Save a copy without the password.',
};

function includesMarker(bytes, marker) {
  return String.fromCharCode(...bytes).includes(marker);
}

// The parser repairs a truncated file silently, which would drop pages or their content.
function findMarkerProblem(bytes) {
  if (!includesMarker(bytes.subarray(0, MARKER_SEARCH_BYTE_COUNT), '%PDF-')) return PROBLEMS.notPdf;
  if (!includesMarker(bytes.subarray(-MARKER_SEARCH_BYTE_COUNT), '%%EOF')) return PROBLEMS.damaged;
  return null;
}

/** Resolves to { pdf, problem }, of which exactly one is null. */
export async function openPdf(bytes) {
  const problem = findMarkerProblem(bytes);
  if (problem) return { pdf: null, problem };

  try {
    // The empty password opens a file that only restricts editing.
    const pdf = await PDFDocument.load(bytes, { password: '', updateMetadata: false });
    return pdf.getPageCount() > 0
      ? { pdf, problem: null }
      : { pdf: null, problem: PROBLEMS.damaged };
  } catch (error) {
    const isLocked = /password|encrypt/i.test(error.message);
    return { pdf: null, problem: isLocked ? PROBLEMS.locked : PROBLEMS.damaged };
  }
}

/** Resolves to { pageCount, problem }. `problem` is a message for users, or null. */
export async function inspectPdf(bytes) {
  const { pdf, problem } = await openPdf(bytes);
  return { pageCount: pdf?.getPageCount() ?? 0, problem };
}
