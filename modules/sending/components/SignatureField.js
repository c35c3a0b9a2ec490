// A signature, drawn or typed. `value` is { kind: 'drawn', path } or { kind: 'typed' }.

import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, FieldFrame, Row, Text } from '@components/common';
import { COLORS, RADII, SPACING } from '@constants/theme';
import { SIGNATURE_LIMITS } from '@lib/sending/signature';

import SignaturePad from './SignaturePad';

export const BLANK_SIGNATURE = { kind: 'drawn', path: '' };

export default function SignatureField({ value, onChange, error, signerName }) {
  // A new key gives an empty pad.
  const [padKey, setPadKey] = useState(0);
  const isDrawn = value.kind === 'drawn';

  function resetDrawing() {
    setPadKey(padKey + 1);
    onChange(BLANK_SIGNATURE);
  }

  return (
    <FieldFrame
      label={isDrawn ? 'Sign with your finger' : 'Your typed name is your signature'}
      error={error}
    >
      <View style={[styles.frame, Boolean(error) && styles.invalid]}>
        <View style={styles.surface}>
          {isDrawn ? (
            <SignaturePad key={padKey} onDraw={(path) => onChange({ kind: 'drawn', path })} />
          ) : (
            <Text variant="display" align="center" numberOfLines={2} style={styles.typedName}>
              {signerName}
            </Text>
          )}
        </View>
        <Row justify="space-between" style={styles.buttons}>
          <Button
            variant="link"
            label={isDrawn ? 'Type it instead' : 'Draw it instead'}
            onPress={isDrawn ? () => onChange({ kind: 'typed' }) : resetDrawing}
          />
          {isDrawn && <Button variant="link" label="Clear" onPress={resetDrawing} />}
        </Row>
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  frame: {
    borderRadius: RADII.control,
    borderWidth: 1,
    borderColor: COLORS.borderStrong,
    backgroundColor: COLORS.background,
  },
  invalid: { borderColor: COLORS.danger },
  surface: {
    width: '100%',
    aspectRatio: SIGNATURE_LIMITS.width / SIGNATURE_LIMITS.height,
    justifyContent: 'center',
  },
  typedName: { paddingHorizontal: SPACING.md },
  buttons: {
    paddingHorizontal: SPACING.xs,
    borderTopWidth: 1,
    borderTopColor: COLORS.borderStrong,
  },
});
