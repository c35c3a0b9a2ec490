// A choice of the color that the company's proposals use.

import { StyleSheet } from 'react-native';

import { FieldFrame, Icon, Row, Touchable } from '@components/common';
import { BRAND_COLOR_OPTIONS } from '@constants/brandColors';
import { RADII, SIZES } from '@constants/theme';

export default function BrandColorField({ label, value, onChange, error, readOnly }) {
  return (
    <FieldFrame label={label} error={error} hint="Used for headings and the cover page.">
      <Row role="radiogroup" aria-label={label} wrap>
        {BRAND_COLOR_OPTIONS.map(({ value: color, label: colorName }) => (
          <Touchable
            key={color}
            role="radio"
            aria-label={colorName}
            aria-checked={color === value}
            disabled={readOnly}
            onPress={() => onChange(color)}
            style={[styles.swatch, { backgroundColor: color }]}
          >
            {color === value && <Icon name="checkmark" color="onDark" />}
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
    outlineOffset: 2,
  },
});
