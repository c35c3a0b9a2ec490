// The AsyncStorage keys that hold a user's data.

export function createKeyPrefixes(userId) {
  const user = `miterline:${userId}:`;
  return { user, cache: `${user}cache:`, outbox: `${user}outbox:` };
}

export async function removeKeys(storage, keyPrefix) {
  const keys = await storage.getAllKeys();
  await storage.multiRemove(keys.filter((key) => key.startsWith(keyPrefix)));
}
