// A browser keeps the focused field clear of the keyboard itself, so plain views serve. They also
// keep react-native-keyboard-controller and Reanimated out of the first load.

export { Fragment as KeyboardProvider } from 'react';
export {
  ScrollView as KeyboardAwareScrollView,
  View as KeyboardAvoidingView,
  View as KeyboardStickyView,
} from 'react-native';

export function useKeyboardHeight() {
  return 0;
}
