// The `body` field of printed text, in which the client's name is filled in.

import { StyleSheet } from 'react-native';

import { FormField } from '@components/common';

export default function BodyField({ control, label = 'Text', isShort }) {
  return (
    <FormField
      control={control}
      name="body"
      label={label}
      hint="Write {client} where the client’s name goes."
      multiline
      inputStyle={!isShort && styles.longInput}
    />
  );
}

const styles = StyleSheet.create({
  longInput: { minHeight: 220 },
});
