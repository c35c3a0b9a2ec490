// A short label above its text. Renders nothing without text.

import { StyleSheet, View } from 'react-native';

import { Text } from '@components/common';

export default function LabeledText({ label, text, style }) {
  if (!text) return null;
  return (
    <View style={[styles.container, style]}>
      <Text variant="label">{label}</Text>
      <Text selectable>{text}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: 2 },
});
