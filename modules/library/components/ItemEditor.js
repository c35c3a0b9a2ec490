// Opens an item as a form if the user can change it, and otherwise read-only.

import { useMemo, useState } from 'react';

import { QueryState } from '@components/common';
import { findItem } from '@lib/library/items';

import ItemDetails from './ItemDetails';
import ItemForm from './ItemForm';

export const NEW_ITEM_ID = 'new';

/** Keeps the last found item, so that a deletion does not blank a form that is still on screen. */
function useRetainedItem(items, itemId) {
  const foundItem = useMemo(() => findItem(items, itemId), [items, itemId]);
  const [item, setItem] = useState(foundItem);
  if (foundItem && foundItem !== item) setItem(foundItem);
  return item;
}

/** `renderFrame({ title, actions, footer, onSubmit, children })` puts it in a screen or a pane. */
export default function ItemEditor({ items, status, itemId, ...editorProps }) {
  const { tab, renderFrame } = editorProps;
  const item = useRetainedItem(items, itemId);
  const [isCopying, setIsCopying] = useState(false);

  if (itemId === NEW_ITEM_ID) return <ItemForm {...editorProps} />;
  if (!item) {
    const children = <QueryState status={status} subject={tab.noun} isMissing />;
    return renderFrame({ title: tab.label, children });
  }
  if (item.origin === 'own') return <ItemForm item={item} {...editorProps} />;

  const isStarter = item.origin === 'builtIn' && tab.collection === 'standardInfo';
  if (isCopying || isStarter) return <ItemForm original={item} {...editorProps} />;
  return (
    <ItemDetails
      tab={tab}
      item={item}
      onCopy={() => setIsCopying(true)}
      renderFrame={renderFrame}
    />
  );
}
