// JSON requests to the local stack's servers.

/** Resolves to the parsed response body, or to null if it is empty. Rejects on an error status. */
export async function requestJson(method, url, body) {
  const response = await fetch(url, {
    method,
    ...(body && { headers: { 'Content-Type': 'application/json' }, body: JSON.stringify(body) }),
  });
  const text = await response.text();
  if (!response.ok) throw new Error(`${method} ${url} returned HTTP ${response.status}: ${text}`);
  return text ? JSON.parse(text) : null;
}
