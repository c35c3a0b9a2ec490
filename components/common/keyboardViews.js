// The views that keep content clear of a phone's keyboard.

import { useKeyboardState } from 'react-native-keyboard-controller';

export {
  KeyboardAvoidingView,
  KeyboardAwareScrollView,
  KeyboardProvider,
  KeyboardStickyView,
} from 'react-native-keyboard-controller';

export function useKeyboardHeight() {
  return useKeyboardState(({ isVisible, height }) => (isVisible ? height : 0));
}
