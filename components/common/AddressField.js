// A street address. It is multiline, since a single-line input drops the line breaks of a paste.

import { StyleSheet } from 'react-native';

import { SPACING } from '@constants/theme';

import TextField from './TextField';

const LINE_HEIGHT = 22;

export default function AddressField(fieldProps) {
  return (
    <TextField
      kind="name"
      multiline
      enterKeyHint="done"
      submitBehavior="blurAndSubmit"
      inputStyle={styles.input}
      {...fieldProps}
    />
  );
}

const styles = StyleSheet.create({
  input: { minHeight: 2 * (LINE_HEIGHT + SPACING.md), lineHeight: LINE_HEIGHT },
});
