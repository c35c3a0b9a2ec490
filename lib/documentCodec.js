// Converts instants between Firestore Timestamps and the epoch milliseconds used everywhere else.
// It works with both the client SDK and the Admin SDK.

const INSTANT_FIELD_PATTERN = /[a-z]At$/;

function mapValues(object, transform) {
  return Object.fromEntries(
    Object.entries(object).map(([name, value]) => [name, transform(value, name)]),
  );
}

function decodeValue(value) {
  if (value === null || typeof value !== 'object') return value;
  if (typeof value.toMillis === 'function') return Math.floor(value.toMillis());
  return Array.isArray(value) ? value.map(decodeValue) : mapValues(value, decodeValue);
}

function encodeValue(value, name) {
  if (typeof value === 'number' && INSTANT_FIELD_PATTERN.test(name)) return new Date(value);
  if (Array.isArray(value)) return value.map((element) => encodeValue(element, ''));
  // Class instances, such as Timestamps and FieldValue sentinels, are Firestore's own values.
  return value?.constructor === Object ? mapValues(value, encodeValue) : value;
}

/** Returns the data of a document `snapshot` with its `id`, or null if it does not exist. */
export function decodeSnapshot(snapshot) {
  const data = snapshot.data();
  return data ? { ...decodeValue(data), id: snapshot.id } : null;
}

/** Returns `fields` with each number in a field named "...At" as a Date, stored as a Timestamp. */
export function encodeFields(fields) {
  return mapValues(fields, encodeValue);
}
