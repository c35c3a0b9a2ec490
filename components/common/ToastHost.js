// Draws toasts above the footer and tab bar. The app has one host, and each open modal its own.

import { memo, useEffect } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';

import { COLORS, RADII, SHADOWS, SIZES, SPACING } from '@constants/theme';

import IconButton from './IconButton';
import { useKeyboardHeight } from './keyboardViews';
import Text from './Text';
import { hideToast, presentActiveToast } from './toasts';
import Touchable from './Touchable';

const FOOTER_CLEARANCE = 84;
const FOOTER_AND_TABS_CLEARANCE = 140;
// A browser announces only changes inside an existing live region. Phones announce in showToast.
const LIVE_REGION_MODE = Platform.OS === 'web' ? 'polite' : 'off';

// Two single lines fit within the header's height.
function PushSummary({ title, message }) {
  return (
    <View style={[styles.message, styles.pushSummary]}>
      <Text variant="strong" color="onDark" numberOfLines={1}>
        {title}
      </Text>
      <Text variant="caption" color="onDark" numberOfLines={1}>
        {message}
      </Text>
    </View>
  );
}

function ToastCard({ title, message, action, isError, isPush }) {
  function runAction() {
    hideToast();
    action.onPress();
  }

  return (
    <View role={isError ? 'alert' : 'status'} style={[styles.card, isError && styles.error]}>
      {isPush ? (
        <PushSummary title={title} message={message} />
      ) : (
        <View style={styles.message}>
          <Text color="onDark" numberOfLines={4}>
            {message}
          </Text>
        </View>
      )}
      {action && (
        <Touchable onPress={runAction} style={[styles.action, isPush && styles.pushAction]}>
          <Text variant="strong" color="onDarkAccent">
            {action.label}
          </Text>
        </Touchable>
      )}
      {isPush && (
        <IconButton
          icon="close"
          label="Hide notice"
          color="onDark"
          onPress={hideToast}
          style={styles.hideButton}
        />
      )}
    </View>
  );
}

// The library keeps a hidden toast mounted, where screen readers would still reach it.
function renderToast({ isVisible, props }) {
  return (
    <View aria-live={LIVE_REGION_MODE} style={styles.region}>
      {isVisible && <ToastCard {...props} />}
    </View>
  );
}

const TOAST_CONFIG = { card: renderToast };

function ToastHost({ position = 'bottom' }) {
  const insets = useSafeAreaInsets();
  // The library avoids the keyboard only on iOS, but an edge-to-edge Android window needs it too.
  const keyboardHeight = useKeyboardHeight();
  // A toast shown in a dialog moves to the host below when that dialog closes.
  useEffect(() => presentActiveToast, []);

  return (
    <Toast
      type="card"
      config={TOAST_CONFIG}
      position={position}
      swipeable={false}
      topOffset={insets.top + SPACING.xs}
      bottomOffset={Math.max(
        insets.bottom + FOOTER_AND_TABS_CLEARANCE,
        keyboardHeight + FOOTER_CLEARANCE,
      )}
      avoidKeyboard={false}
    />
  );
}

export default memo(ToastHost);

const styles = StyleSheet.create({
  region: { width: '100%', alignItems: 'center', pointerEvents: 'box-none' },
  card: {
    width: '92%',
    maxWidth: 440,
    flexDirection: 'row',
    borderRadius: RADII.dialog,
    backgroundColor: COLORS.rail,
    boxShadow: SHADOWS.floating,
    pointerEvents: 'box-none',
  },
  error: { backgroundColor: COLORS.danger },
  message: {
    flex: 1,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    pointerEvents: 'none',
  },
  action: { minHeight: SIZES.touchTarget, justifyContent: 'center', paddingHorizontal: SPACING.lg },
  pushSummary: { paddingVertical: SPACING.xs, paddingRight: 0 },
  pushAction: { paddingHorizontal: SPACING.sm },
  hideButton: { alignSelf: 'center' },
});
