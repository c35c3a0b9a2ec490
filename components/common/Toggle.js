// The platform's switch in the app's colors. `label` is its accessible name.

import { Switch } from 'react-native';

import { COLORS } from '@constants/theme';

const TRACK_COLORS = { false: COLORS.borderStrong, true: COLORS.accent };

export default function Toggle({ label, value, onChange, disabled }) {
  return (
    <Switch
      // Unlike View, Switch does not translate `aria-label` on phones.
      accessibilityLabel={label}
      value={value}
      onValueChange={onChange}
      disabled={disabled}
      trackColor={TRACK_COLORS}
      thumbColor={COLORS.surface}
    />
  );
}
