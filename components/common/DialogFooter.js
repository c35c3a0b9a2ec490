// A dialog's row of buttons: on the right when wide, filling the width on a phone.

import { StyleSheet, View } from 'react-native';

import { COLORS, SPACING } from '@constants/theme';
import { useIsWide } from '@hooks/useIsWide';

import Button from './Button';

export default function DialogFooter({ primaryAction, secondaryAction, children }) {
  const buttonStyle = useIsWide() ? styles.wideButton : styles.growingButton;
  if (!primaryAction && !secondaryAction && !children) return null;
  return (
    <View style={styles.footer}>
      {children}
      {(primaryAction || secondaryAction) && (
        <View style={styles.buttons}>
          {secondaryAction && (
            <Button variant="secondary" style={buttonStyle} {...secondaryAction} />
          )}
          {primaryAction && <Button style={buttonStyle} {...primaryAction} />}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  footer: {
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderTopWidth: 1,
    borderTopColor: COLORS.border,
  },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end', gap: SPACING.sm },
  wideButton: { minWidth: 104 },
  growingButton: { flexGrow: 1 },
});
