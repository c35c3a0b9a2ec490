// A choice of one among `options`, each { value, label, hint? }, that opens in place.

import { useState } from 'react';

import { playSelectionHaptic } from '@utils/haptics';

import DisclosureField from './DisclosureField';
import DropdownOptions from './DropdownOptions';

/** Pass `isOpen` and `onOpenChange` to control it, as in a chain that advances by itself. */
export default function Dropdown({
  options,
  value,
  onChange,
  isOpen,
  onOpenChange,
  ...fieldProps
}) {
  const [isOpenLocally, setIsOpenLocally] = useState(false);
  const setIsOpen = onOpenChange ?? setIsOpenLocally;

  function selectValue(nextValue) {
    playSelectionHaptic();
    setIsOpen(false);
    onChange(nextValue);
  }

  return (
    <DisclosureField
      placeholder="Choose"
      valueText={options.find((option) => option.value === value)?.label}
      isOpen={isOpen ?? isOpenLocally}
      onOpenChange={setIsOpen}
      {...fieldProps}
    >
      <DropdownOptions
        label={fieldProps.label}
        options={options}
        value={value}
        onSelect={selectValue}
      />
    </DisclosureField>
  );
}
