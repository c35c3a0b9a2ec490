// Splits and compares slash-separated Firestore paths.

export function splitDocumentPath(path) {
  const separatorIndex = path.lastIndexOf('/');
  return { collectionPath: path.slice(0, separatorIndex), id: path.slice(separatorIndex + 1) };
}

/** Returns the top-level document of `path`: "proposals/a" for "proposals/a/lines/b". */
export function getRootPath(path) {
  return path.split('/', 2).join('/');
}

export function isWithinPath(path, ancestorPath) {
  return path === ancestorPath || path.startsWith(`${ancestorPath}/`);
}
