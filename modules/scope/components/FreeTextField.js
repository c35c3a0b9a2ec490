// A line's free text, which is the whole description of a custom line. Valid text saves as typed.

import { useState } from 'react';
import { StyleSheet } from 'react-native';
import * as v from 'valibot';

import { TextField } from '@components/common';
import { LINE_DESCRIPTION_SCHEMA, LINE_DETAILS_SCHEMA } from '@lib/schemas/scope';

import { useBuilder } from '../BuilderContext';

/** `onDirtyChange` receives true while the field holds text that cannot be saved. */
export default function FreeTextField({ line, onDirtyChange }) {
  const { commands } = useBuilder();
  // { text, error }: the stored text is trimmed, so the field keeps what was typed.
  const [draft, setDraft] = useState(null);
  const isCustom = !line.itemLabel;

  function saveText(text) {
    const schema = isCustom ? LINE_DESCRIPTION_SCHEMA : LINE_DETAILS_SCHEMA;
    const { success, output, issues } = v.safeParse(schema, text);
    setDraft({ text, error: issues?.[0].message });
    onDirtyChange(!success);
    if (success) commands.updateDocument('lines', line.id, { freeText: output });
  }

  return (
    <TextField
      label={isCustom ? 'Description' : 'Details (optional)'}
      placeholder={isCustom ? undefined : 'Color, location or anything else to print'}
      multiline
      value={draft?.text ?? line.freeText}
      error={draft?.error}
      onChange={saveText}
      inputStyle={!isCustom && styles.shortInput}
    />
  );
}

const styles = StyleSheet.create({
  shortInput: { minHeight: 72 },
});
