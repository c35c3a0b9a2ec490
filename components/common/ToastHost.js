// Draws toasts just above the bottom controls. The app has one host, and each open modal its own.

import { memo, useEffect } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';

import { COLORS, RADII, SHADOWS, SIZES, SPACING } from '@constants/theme';

import IconButton from './IconButton';
import { useKeyboardHeight } from './keyboardViews';
import Text from './Text';
import { useToastClearance } from './toastClearance';
import { hideToast, presentActiveToast } from './toasts';
import Touchable from './Touchable';

const FOOTER_HEIGHT = SIZES.control + 2 * SPACING.md;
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
        <Touchable onPress={runAction} style={styles.action}>
          <Text variant="strong" color="onDarkAccent">
            {action.label}
          </Text>
        </Touchable>
      )}
      {(isPush || isError || action) && (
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

function ToastHost({ position = 'bottom', isInDialog }) {
  const insets = useSafeAreaInsets();
  const screenClearance = useToastClearance();
  // The library avoids the keyboard only on iOS, but an edge-to-edge Android window needs it too.
  const keyboardHeight = useKeyboardHeight();
  // A toast shown in a dialog moves to the host below when that dialog closes.
  useEffect(() => presentActiveToast, []);

  const clearance = Math.max(
    insets.bottom,
    isInDialog ? insets.bottom + FOOTER_HEIGHT : screenClearance,
    keyboardHeight > 0 ? keyboardHeight + FOOTER_HEIGHT : 0,
  );

  // The library reads `bottomOffset` only when a toast opens, so its parent follows `clearance`.
  return (
    <View style={[StyleSheet.absoluteFill, styles.overlay, { bottom: clearance }]}>
      <Toast
        type="card"
        config={TOAST_CONFIG}
        position={position}
        swipeable={false}
        topOffset={insets.top + SPACING.xs}
        bottomOffset={SPACING.sm}
        avoidKeyboard={false}
      />
    </View>
  );
}

export default memo(ToastHost);

const styles = StyleSheet.create({
  overlay: { pointerEvents: 'box-none' },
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
  action: { minHeight: SIZES.touchTarget, justifyContent: 'center', paddingHorizontal: SPACING.sm },
  pushSummary: { paddingVertical: SPACING.xs, paddingRight: 0 },
  hideButton: { alignSelf: 'center' },
});
