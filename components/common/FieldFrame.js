// The label above a control, and the error or hint below it.

import { StyleSheet, View } from 'react-native';

import { SPACING } from '@constants/theme';

import Announcement from './Announcement';
import Text from './Text';

export default function FieldFrame({ label, isLabelHidden, hint, error, style, children }) {
  return (
    <View style={[styles.frame, style]}>
      {!isLabelHidden && <Text variant="label">{label}</Text>}
      {children}
      {Boolean(error) && (
        <Text role="alert" variant="caption" color="danger">
          {error}
        </Text>
      )}
      {Boolean(error) && <Announcement text={error} />}
      {!error && Boolean(hint) && <Text variant="caption">{hint}</Text>}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { gap: SPACING.xs },
});
