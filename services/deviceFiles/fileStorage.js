// Device files on phones, in the document directory, which the system never clears.

import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';

import { isHttpUrl } from '@utils/fetchFile';

const ROOT_DIRECTORY = 'users';

const getFile = (userId, path) => new File(Paths.document, ROOT_DIRECTORY, userId, path);
const getDirectory = (userId, path) => new Directory(Paths.document, ROOT_DIRECTORY, userId, path);

// A process that is killed during `writeContents` must not leave a partial file at `path`.
async function writeAtomically(userId, path, writeContents) {
  const temporaryFile = new File(Paths.cache, randomUUID());
  await writeContents(temporaryFile);
  const file = getFile(userId, path);
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  await temporaryFile.move(file, { overwrite: true });
}

/** `contents` is a string or a Uint8Array. */
export function writeDeviceFile(userId, path, contents) {
  return writeAtomically(userId, path, (file) => file.write(contents));
}

/** `sourceUri` is a local URI or an HTTP URL. */
export function copyToDeviceFile(userId, path, sourceUri) {
  return writeAtomically(userId, path, (file) =>
    isHttpUrl(sourceUri) ? File.downloadFileAsync(sourceUri, file) : new File(sourceUri).copy(file),
  );
}

/** Resolves to null if there is no file at `path`. */
export async function readDeviceFileText(userId, path) {
  const file = getFile(userId, path);
  return file.exists ? file.text() : null;
}

/** Resolves to a URI that is valid until the app restarts, or to null if there is no file. */
export async function getDeviceFileUri(userId, path) {
  const file = getFile(userId, path);
  return file.exists ? file.uri : null;
}

/** Resolves to [{ name, sizeBytes, modifiedAt }] for the files directly in `directoryPath`. */
export async function listDeviceFiles(userId, directoryPath) {
  const directory = getDirectory(userId, directoryPath);
  const files = directory.exists ? directory.list().filter((entry) => entry instanceof File) : [];
  return files.map((file) => ({
    name: file.name,
    sizeBytes: file.size,
    modifiedAt: file.lastModified,
  }));
}

export async function removeDeviceFile(userId, path) {
  const file = getFile(userId, path);
  if (file.exists) file.delete();
}

/** Without `directoryPath`, removes all of the user's files. */
export async function removeDeviceDirectory(userId, directoryPath = '') {
  const directory = getDirectory(userId, directoryPath);
  if (directory.exists) directory.delete();
}
