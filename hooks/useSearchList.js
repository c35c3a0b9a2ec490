// The FlatList props for search results that change with each keystroke.

import { useEffect, useRef } from 'react';

// With positions as keys, new results update the mounted rows, which is faster than replacing them.
const getIndexKey = (item, index) => String(index);

/** A new `query` scrolls the list to its best match. */
export function useSearchList(query) {
  const ref = useRef(null);
  useEffect(() => {
    ref.current.scrollToOffset({ offset: 0, animated: false });
  }, [query]);
  return { ref, keyExtractor: getIndexKey, windowSize: 2, maxToRenderPerBatch: 4 };
}
