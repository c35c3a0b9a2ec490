// A small dark card that reports slow work and blocks nothing.

import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { COLORS, RADII, SHADOWS, SPACING } from '@constants/theme';

import Icon from './Icon';
import ProgressBar from './ProgressBar';
import Text from './Text';

/** `icon` replaces the spinner. With `isFloating`, the card sits in its parent's bottom corner. */
export default function ProgressCard({
  title,
  detail,
  progress,
  icon,
  trailing,
  isFloating,
  style,
  children,
}) {
  return (
    <View role="status" style={[styles.card, isFloating && styles.floating, style]}>
      <View style={styles.row}>
        {icon ? (
          <Icon name={icon} color="onDark" />
        ) : (
          <ActivityIndicator aria-hidden color={COLORS.onDark} />
        )}
        <View style={styles.texts}>
          <Text variant="strong" color="onDark" numberOfLines={2}>
            {title}
          </Text>
          {Boolean(detail) && (
            <Text variant="caption" color="onDarkMuted" numberOfLines={4}>
              {detail}
            </Text>
          )}
        </View>
        {trailing}
      </View>
      {typeof progress === 'number' && (
        <ProgressBar
          label={title}
          progress={progress}
          color="onDarkAccent"
          trackColor="onDarkFill"
        />
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: SPACING.sm,
    padding: SPACING.md,
    borderRadius: RADII.card,
    backgroundColor: COLORS.rail,
  },
  floating: {
    position: 'absolute',
    right: SPACING.lg,
    bottom: SPACING.lg,
    width: 280,
    boxShadow: SHADOWS.floating,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  texts: { flex: 1 },
});
