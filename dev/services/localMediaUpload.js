// Sends a file from a phone with HTTP PUT, and reports its progress.

import { File } from 'expo-file-system';

export async function putFile(url, { uri, mimeType }, onProgress) {
  const { status } = await new File(uri).upload(url, {
    httpMethod: 'PUT',
    headers: { 'Content-Type': mimeType },
    onProgress: ({ bytesSent, totalBytes }) => onProgress?.(bytesSent / totalBytes),
  });
  if (status >= 300) throw new Error(`PUT ${url} returned HTTP ${status}.`);
}
