// Shows short notices, errors and Undo offers.

import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';

const SHORT_DURATION_MS = 3500;
const LONG_DURATION_MS = 8000;

let activeToast = null;
let areNoticesSuppressed = false;

/** Shows the active toast in the topmost ToastHost for the rest of its duration. */
export function presentActiveToast() {
  const remainingMs = activeToast ? activeToast.expiresAt - Date.now() : 0;
  if (remainingMs <= 0) return;
  const { props, position } = activeToast;
  Toast.show({ type: 'card', props, position, visibilityTime: remainingMs });
}

function showToast(props, durationMs, position) {
  if (areNoticesSuppressed && !props.isError) return;
  activeToast = { props, position, expiresAt: Date.now() + durationMs };
  presentActiveToast();
  AccessibilityInfo.announceForAccessibility(
    [props.title, props.message].filter(Boolean).join('\n'),
  );
}

export function hideToast() {
  activeToast = null;
  Toast.hide();
}

/** Hides the active toast, and drops all but errors until the returned function is called. */
export function suppressNotices() {
  hideToast();
  areNoticesSuppressed = true;
  return () => {
    areNoticesSuppressed = false;
  };
}

/** `action` is an optional { label, onPress }. */
export function showNotice(message, action) {
  showToast({ message, action }, action ? LONG_DURATION_MS : SHORT_DURATION_MS);
}

/** Like a system notification, it shows over the header, where it covers no tabs or content. */
export function showPushNotice({ title, body }, action) {
  showToast({ title, message: body, action, isPush: true }, LONG_DURATION_MS, 'top');
}

export function showError(message) {
  showToast({ message, isError: true }, LONG_DURATION_MS);
}

export function showUndo(message, onUndo) {
  showNotice(message, { label: 'Undo', onPress: onUndo });
}
