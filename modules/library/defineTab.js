// A tab describes one library collection to the shared list and editor.
//
// - collection, label, noun, icon, purpose: its Firestore collection and its wording
// - schema, blankValues, toFormValues(item), Fields ({ form, item }): its form
// - Details ({ item }): the read-only view of a built-in or a teammate's item
// - describeItem(item), listSearchTerms(item): a row's subtitle, and further text to search
// - Row, RowActions, ListActions, ListHeader: optional components of its list

import { showUndo } from '@components/common';
import { getItemTitle } from '@lib/library/items';
import { toSearchText } from '@lib/library/search';

import { createItem, updateItem } from './libraryService';

export function defineTab(definition) {
  const { collection, blankValues, describeItem, listSearchTerms = () => [] } = definition;

  function toSearchEntry(item) {
    const terms = [getItemTitle(item), describeItem(item), ...listSearchTerms(item)];
    return { ...item, searchText: toSearchText(terms.join(' ')) };
  }

  return {
    isCopyable: true,
    isGroupedByOrigin: true,
    toSearchEntries: (items) => items.map(toSearchEntry),
    toFormValues: (item) =>
      Object.fromEntries(
        Object.entries(blankValues).map(([name, blankValue]) => [name, item[name] ?? blankValue]),
      ),
    createItem: (fields) => createItem(collection, fields),
    updateItem: (item, fields) => updateItem(collection, item.id, fields),
    deleteItem(item, message) {
      updateItem(collection, item.id, { deleted: true });
      showUndo(message, () => updateItem(collection, item.id, { deleted: false }));
    },
    ...definition,
  };
}
