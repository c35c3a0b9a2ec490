// Requests a file, and treats an HTTP error status as a failure.

export function isHttpUrl(uri) {
  return /^https?:/.test(uri);
}

export async function fetchFile(url) {
  const response = await fetch(url);
  if (!response.ok) throw new Error(`GET ${url} failed with status ${response.status}.`);
  return response;
}

export async function fetchFileBytes(url) {
  const response = await fetchFile(url);
  return new Uint8Array(await response.arrayBuffer());
}
