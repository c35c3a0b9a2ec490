// Searches, indexes, groups and splits arrays.

export function findById(documents, id) {
  return documents.find((document) => document.id === id);
}

export function collectIds(documents) {
  return new Set(documents.map(({ id }) => id));
}

export function indexById(documents) {
  return new Map(documents.map((document) => [document.id, document]));
}

/** Returns a Map from each value of `field` to the documents that have it, in their order. */
export function groupByField(documents, field) {
  const groups = new Map();
  for (const document of documents) {
    if (!groups.has(document[field])) groups.set(document[field], []);
    groups.get(document[field]).push(document);
  }
  return groups;
}

export function splitIntoChunks(elements, chunkSize) {
  return Array.from({ length: Math.ceil(elements.length / chunkSize) }, (_, index) =>
    elements.slice(index * chunkSize, (index + 1) * chunkSize),
  );
}
