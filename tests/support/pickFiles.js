// Answers the file chooser that a picker button opens.

/** `source` is the button's label, and `files` are [{ name, mimeType, buffer }]. */
export async function pickFiles(page, source, files) {
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: source, exact: true }).click();
  await (await fileChooser).setFiles(files);
}
