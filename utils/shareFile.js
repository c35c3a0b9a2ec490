// Opens the system share sheet with a file.

import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { sanitizeFileName } from '@lib/files';

/** `contents` is a string or a Uint8Array. */
export async function shareFile({ contents, name, mimeType }) {
  // The receiving app can read the file after the sheet closes, so the system is left to remove it.
  const directory = new Directory(Paths.cache, 'shared');
  directory.create({ idempotent: true });
  const file = new File(directory, sanitizeFileName(name));
  file.create({ overwrite: true });
  file.write(contents);
  await shareAsync(file.uri, { mimeType, dialogTitle: name });
}
