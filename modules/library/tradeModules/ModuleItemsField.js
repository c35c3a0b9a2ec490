// A form control for the items of a trade module.

import { useState } from 'react';

import { Button, Card, FieldFrame, IconButton } from '@components/common';

import { useUndoableChange } from '../useUndoableChange';
import ModuleItemDialog, { createModuleItem } from './ModuleItemDialog';
import ModuleItemRow from './ModuleItemRow';

export default function ModuleItemsField({ label, value: items, error, onChange }) {
  const [editedItem, setEditedItem] = useState(null);
  const { applyChange, applyRemoval } = useUndoableChange(items, onChange);

  function saveItem(savedItem) {
    const isNew = items.every(({ id }) => id !== savedItem.id);
    const updatedItems = items.map((item) => (item.id === savedItem.id ? savedItem : item));
    applyChange(isNew ? [...items, savedItem] : updatedItems);
    setEditedItem(null);
  }

  function removeItem(removedItem) {
    const remainingItems = items.filter((item) => item !== removedItem);
    applyRemoval(remainingItems, `Removed “${removedItem.label}”.`);
  }

  return (
    <FieldFrame label={label} error={error}>
      <Card isList>
        {items.map((item) => (
          <ModuleItemRow
            key={item.id}
            item={item}
            onPress={() => setEditedItem(item)}
            actions={
              <IconButton
                icon="close"
                label={`Remove ${item.label}`}
                onPress={() => removeItem(item)}
              />
            }
          />
        ))}
        <Button
          label="Add item"
          icon="add"
          variant="link"
          onPress={() => setEditedItem(createModuleItem())}
        />
      </Card>
      {editedItem && (
        <ModuleItemDialog item={editedItem} onSave={saveItem} onClose={() => setEditedItem(null)} />
      )}
    </FieldFrame>
  );
}
