// A choice of the colour that the company's proposals use.

import { StyleSheet } from 'react-native';

import { FieldFrame, Icon, Row, Touchable } from '@components/common';
import { BRAND_COLOR_OPTIONS } from '@constants/brandColors';
import { RADII, SIZES } from '@constants/theme';

export default function BrandColorField({ label, value, onChange, error, readOnly }) {
  return (
    <FieldFrame label={label} error={error} hint="Used for headings and the cover page.">
      <Row role="radiogroup" aria-label={label} wrap>
        {BRAND_COLOR_OPTIONS.map((option) => (
          <Touchable
            key={option.value}
            role="radio"
            aria-label={option.label}
            aria-checked={option.value === value}
            disabled={readOnly}
            onPress={() => onChange(option.value)}
            style={[styles.swatch, { backgroundColor: option.value }]}
          >
            {option.value === value && <Icon name="checkmark" color="onDark" />}
          </Touchable>
        ))}
      </Row>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  swatch: {
    // Five swatches fill a row.
    flexBasis: '16%',
    flexGrow: 1,
    height: SIZES.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.control,
  },
});
