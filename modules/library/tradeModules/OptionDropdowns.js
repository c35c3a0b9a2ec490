// The Item and Option dropdowns of a trade module. Choosing an item opens its options.

import { useState } from 'react';

import { Dropdown } from '@components/common';
import { findById } from '@lib/collections';

/** Shows the choices of `line` if given, else starts open. `onPick` receives (item, option). */
export default function OptionDropdowns({ module, line, onPick }) {
  const [itemId, setItemId] = useState(line?.itemId);
  const [openField, setOpenField] = useState(line ? null : 'item');
  const item = findById(module.items, itemId);

  const bindOpenState = (field) => ({
    isOpen: openField === field,
    onOpenChange: (isOpen) => setOpenField(isOpen ? field : null),
  });

  function selectItem(nextItemId) {
    const nextItem = findById(module.items, nextItemId);
    setItemId(nextItemId);
    if (nextItem.options.length === 1) onPick(nextItem, nextItem.options[0]);
    else setOpenField('option');
  }

  return (
    <>
      <Dropdown
        label="Item"
        options={module.items.map(({ id, label }) => ({ value: id, label }))}
        value={itemId}
        onChange={selectItem}
        {...bindOpenState('item')}
      />
      {item && (
        <Dropdown
          label="Option"
          options={item.options.map(({ id, label, unit }) => ({ value: id, label, hint: unit }))}
          value={line?.itemId === itemId ? line.optionId : null}
          onChange={(optionId) => onPick(item, findById(item.options, optionId))}
          {...bindOpenState('option')}
        />
      )}
    </>
  );
}
