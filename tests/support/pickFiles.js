// Answers the file chooser that a picker button opens.

import { writeFile } from 'node:fs/promises';

import { test } from '@playwright/test';

/** Resolves to the path of a new file. Playwright passes a path at once, and a buffer at 1 MB/s. */
export async function writeTestFile({ name, buffer }) {
  const filePath = test.info().outputPath(name);
  await writeFile(filePath, buffer);
  return filePath;
}

/** `source` is the button's label, and `files` are paths or [{ name, mimeType, buffer }]. */
export async function pickFiles(page, source, files) {
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: source, exact: true }).click();
  await (await fileChooser).setFiles(files);
}
