// Shares a file through the Web Share API where the browser offers it, and otherwise downloads it.

import { sanitizeFileName } from '@lib/files';

// Safari reads the object URL some time after the click.
const OBJECT_URL_LIFETIME_MS = 60_000;

function downloadFile(file) {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(file);
  link.download = file.name;
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), OBJECT_URL_LIFETIME_MS);
}

/** `contents` is a string or a Uint8Array. */
export async function shareFile({ contents, name, mimeType }) {
  const file = new File([contents], sanitizeFileName(name), { type: mimeType });
  if (!navigator.canShare?.({ files: [file] })) {
    downloadFile(file);
    return;
  }
  try {
    await navigator.share({ files: [file] });
  } catch (error) {
    // AbortError means that the user closed the sheet. Any other means that it did not open.
    if (error.name !== 'AbortError') downloadFile(file);
  }
}
