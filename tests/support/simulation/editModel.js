// The expected outcome of a history, computed without the sync engine's merge code.

const STAMP_PATTERN = /[0-9a-z]{9}-[a-z]\d+/g;

function compareByStamp(left, right) {
  const [leftCounter, leftWriterId] = left.stamp.split('-');
  const [rightCounter, rightWriterId] = right.stamp.split('-');
  const counterOrder = parseInt(leftCounter, 36) - parseInt(rightCounter, 36);
  return counterOrder || leftWriterId.localeCompare(rightWriterId);
}

/** With equal clocks the last write is the last in real time. With skew, stamps define it. */
export function createEditModel({ hasClockSkew }) {
  const edits = [];
  const durableStamps = new Set();

  return {
    recordEdit: (stamp, writes) => edits.push({ stamp, writes }),

    /** An edit counts once it is stored or sent. One killed during its own write never was. */
    recordDurable: (json) =>
      json.match(STAMP_PATTERN)?.forEach((stamp) => durableStamps.add(stamp)),

    getExpectedDocuments() {
      const durableEdits = edits.filter(({ stamp }) => durableStamps.has(stamp));
      if (hasClockSkew) durableEdits.sort(compareByStamp);
      const documents = new Map();
      for (const { path, fields } of durableEdits.flatMap(({ writes }) => writes)) {
        documents.set(path, { deleted: false, ...documents.get(path), ...fields });
      }
      return documents;
    },
  };
}
