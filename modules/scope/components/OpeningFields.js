// The size and count of a door or window that is taken from a room's wall area.

import { StyleSheet } from 'react-native';

import { IconButton, ParsedField, Row } from '@components/common';
import { SPACING } from '@constants/theme';

import LengthField from './LengthField';

export const OPENING_LABELS = { door: 'Door', window: 'Window' };

function parseCount(text) {
  return /^\d{1,2}$/.test(text.trim()) ? Number(text) : null;
}

export default function OpeningFields({ opening, onChange, onRemove }) {
  const label = OPENING_LABELS[opening.kind];
  const bindField = (name) => ({
    value: opening[name],
    onChange: (value) => onChange({ ...opening, [name]: value }),
  });

  return (
    <Row role="group" aria-label={label} align="flex-start" gap="xs">
      <ParsedField
        label={`${label}s`}
        inputMode="numeric"
        parse={parseCount}
        invalidMessage="Enter 0 to 99."
        style={styles.count}
        {...bindField('count')}
      />
      <LengthField label="Width" aria-label={`${label} width`} {...bindField('widthFt')} />
      <LengthField label="Height" aria-label={`${label} height`} {...bindField('heightFt')} />
      <IconButton
        icon="trash-outline"
        label={`Remove ${opening.kind}`}
        onPress={onRemove}
        style={styles.remove}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  count: { width: 60 },
  remove: { marginTop: SPACING.xl },
});
