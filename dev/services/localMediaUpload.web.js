// Sends a file from a browser with HTTP PUT. Unlike fetch, XMLHttpRequest reports upload progress.

export async function putFile(url, { uri, mimeType }, onProgress) {
  const blob = await (await fetch(uri)).blob();
  const request = new XMLHttpRequest();
  request.open('PUT', url);
  request.setRequestHeader('Content-Type', mimeType);
  request.upload.onprogress = ({ loaded, total }) => onProgress?.(loaded / total);
  await new Promise((resolve, reject) => {
    request.onload = resolve;
    request.onerror = () => reject(new Error(`PUT ${url} failed with a network error.`));
    request.send(blob);
  });
  if (request.status >= 300) throw new Error(`PUT ${url} returned HTTP ${request.status}.`);
}
