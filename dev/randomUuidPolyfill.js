// Browsers withhold crypto.randomUUID from a page on plain HTTP, which is how --lan serves the app.

function createRandomUuid() {
  const digits = Array.from(crypto.getRandomValues(new Uint8Array(30)), (byte) => byte % 16);
  return 'xxxxxxxx-xxxx-4xxx-8xxx-xxxxxxxxxxxx'.replace(/x/g, () => digits.pop().toString(16));
}

if (globalThis.isSecureContext === false) crypto.randomUUID = createRandomUuid;
