// Edits the user's own `item`, or creates one: blank, or as a copy of `original`.

import { useEffect, useMemo, useState } from 'react';

import { Banner, Button, Card, IconButton, showNotice, SwitchRow } from '@components/common';
import { useSchemaForm } from '@hooks/useSchemaForm';
import { pickChangedFields } from '@lib/changedFields';
import { getItemTitle } from '@lib/library/items';

import { setBuiltInEnabled } from '../libraryService';

// Untouched fields follow the item when it changes elsewhere, as when its upload finishes.
const RESET_OPTIONS = { keepDirty: true, keepDirtyValues: true };

export default function ItemForm({ tab, item, original, onDirtyChange, onClose, renderFrame }) {
  const { Fields } = tab;
  const source = item ?? original;
  const isBuiltInCopy = original?.origin === 'builtIn' && original.isInForce;
  const [replacesBuiltIn, setReplacesBuiltIn] = useState(true);

  function saveItem(fields) {
    // The item can have been deleted on another device while this form was open.
    if (item) tab.updateItem(item, { ...pickChangedFields(fields, item), deleted: false });
    else tab.createItem(fields, original);
    if (isBuiltInCopy && replacesBuiltIn) setBuiltInEnabled(tab.collection, original.id, false);
    showNotice(`Saved “${getItemTitle(fields)}”.`);
    onClose();
  }

  function deleteItem() {
    tab.deleteItem(item, `Deleted “${getItemTitle(item)}”.`);
    onClose();
  }

  const form = useSchemaForm({
    schema: tab.schema,
    values: useMemo(() => (source ? tab.toFormValues(source) : tab.blankValues), [tab, source]),
    resetOptions: RESET_OPTIONS,
    onSubmit: saveItem,
  });
  const { isDirty } = form.formState;
  useEffect(() => {
    onDirtyChange(isDirty);
    return () => onDirtyChange(false);
  }, [isDirty, onDirtyChange]);

  return renderFrame({
    title: `${item ? 'Edit' : 'New'} ${tab.noun}`,
    actions: item && (
      <IconButton
        icon="trash-outline"
        label={`Delete ${tab.noun}`}
        color="danger"
        onPress={deleteItem}
      />
    ),
    footer: <Button variant="success" label="Save" onPress={form.submit} />,
    onSubmit: form.submit,
    children: (
      <>
        <Banner tone="danger" message={form.errorMessage} />
        {isBuiltInCopy && (
          <Card>
            <SwitchRow
              label="Use instead of the built-in"
              hint="Saving switches the built-in off."
              value={replacesBuiltIn}
              onChange={setReplacesBuiltIn}
            />
          </Card>
        )}
        <Fields form={form} item={item} />
      </>
    ),
  });
}
