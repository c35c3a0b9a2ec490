// A search box with a clear button. Enter does not submit the surrounding form.

import { memo } from 'react';

import IconButton from './IconButton';
import TextField from './TextField';

function SearchField({ label, value, onChange, onSubmitEditing, ...fieldProps }) {
  const clearButton = <IconButton icon="close-circle" label="Clear" onPress={() => onChange('')} />;
  return (
    <TextField
      role="searchbox"
      kind="verbatim"
      icon="search-outline"
      enterKeyHint="search"
      label={label}
      isLabelHidden
      placeholder={label}
      value={value}
      onChange={onChange}
      onSubmitEditing={onSubmitEditing}
      trailing={value === '' ? null : clearButton}
      {...fieldProps}
    />
  );
}

export default memo(SearchField);
