// An inline message with an optional action. Renders nothing without a title or message.

import { StyleSheet, View } from 'react-native';

import { BANNER_TONES, RADII, SPACING } from '@constants/theme';

import Announcement from './Announcement';
import Button from './Button';
import Icon from './Icon';
import Text from './Text';

const TONE_ICONS = {
  info: 'information-circle-outline',
  success: 'checkmark-circle-outline',
  warning: 'warning-outline',
  danger: 'alert-circle-outline',
};

export default function Banner({ tone = 'info', icon, title, message, action, style, children }) {
  if (!title && !message) return null;
  const { fill, border, text } = BANNER_TONES[tone];
  return (
    <View
      role={tone === 'danger' ? 'alert' : 'status'}
      style={[styles.banner, { backgroundColor: fill, borderColor: border }, style]}
    >
      <Icon name={icon ?? TONE_ICONS[tone]} style={{ color: text }} />
      <View style={styles.texts}>
        {Boolean(title) && (
          <Text variant="strong" style={{ color: text }}>
            {title}
          </Text>
        )}
        {Boolean(message) && <Text style={[styles.message, { color: text }]}>{message}</Text>}
        {children}
      </View>
      {tone === 'danger' && <Announcement text={[title, message].filter(Boolean).join('. ')} />}
      {action && <Button variant="secondary" isCompact style={styles.action} {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: SPACING.sm,
    padding: SPACING.md,
    borderRadius: RADII.dialog,
    borderWidth: 1,
  },
  texts: { flex: 1, gap: 2 },
  message: { fontSize: 14, lineHeight: 20 },
  action: { alignSelf: 'center', maxWidth: '40%' },
});
