// A field for a length in feet and inches. Its value is a number of feet.

import { StyleSheet } from 'react-native';

import { ParsedField } from '@components/common';
import { MAX_ROOM_LENGTH_FT } from '@lib/limits';
import { formatLength, parseLength } from '@lib/scope/length';
import { formatQuantity } from '@lib/scope/quantity';

function parseRoomLength(text) {
  const lengthFt = parseLength(text);
  return lengthFt > MAX_ROOM_LENGTH_FT ? null : lengthFt;
}

function describeLengthError(text) {
  return parseLength(text) === null
    ? `Enter a length such as 12'\u00A06".`
    : `A length can be at most ${formatQuantity(MAX_ROOM_LENGTH_FT)} feet.`;
}

export default function LengthField(fieldProps) {
  return (
    <ParsedField
      kind="verbatim"
      keyboardType="numbers-and-punctuation"
      parse={parseRoomLength}
      format={formatLength}
      invalidMessage={describeLengthError}
      style={styles.field}
      inputStyle={styles.input}
      {...fieldProps}
    />
  );
}

const styles = StyleSheet.create({
  field: { flex: 1 },
  // Tabular digits would clip a length with a fraction in the narrow fields of an opening.
  input: { fontVariant: ['proportional-nums'] },
});
