// A row with a title and subtitle. `trailing` is inside its pressable area, `actions` beside it.

import { StyleSheet, View } from 'react-native';

import { COLORS, SIZES, SPACING } from '@constants/theme';
import { useHasLargeText } from '@hooks/useHasLargeText';

import Icon from './Icon';
import Row from './Row';
import Text from './Text';
import Touchable from './Touchable';

// `isExpanded` is undefined for a row that opens something else instead of expanding.
function getChevronIcon(isExpanded) {
  if (isExpanded === undefined) return 'chevron-forward';
  return isExpanded ? 'chevron-up' : 'chevron-down';
}

export default function ListRow({
  title,
  subtitle,
  icon,
  color,
  leading,
  trailing,
  actions,
  onPress,
  hasChevron = Boolean(onPress) && !actions,
  isSelected,
  isExpanded,
  numberOfLines = 2,
  style,
  children,
  ...contentProps
}) {
  const Content = onPress ? Touchable : View;
  const hasLargeText = useHasLargeText();
  return (
    <View style={[styles.row, isSelected && styles.selected, style]}>
      <Content
        onPress={onPress && (() => onPress())}
        aria-expanded={isExpanded}
        aria-current={isSelected || undefined}
        style={[styles.content, actions && styles.contentBesideActions]}
        {...contentProps}
      >
        {leading}
        {icon && <Icon name={icon} color={color} />}
        <View style={styles.texts}>
          <Text variant="strong" color={color} numberOfLines={numberOfLines}>
            {title}
          </Text>
          {Boolean(subtitle) && (
            <Text variant="caption" numberOfLines={numberOfLines}>
              {subtitle}
            </Text>
          )}
          {children}
          {hasLargeText && Boolean(trailing) && <Row wrap>{trailing}</Row>}
        </View>
        {!hasLargeText && trailing}
        {hasChevron && <Icon name={getChevronIcon(isExpanded)} size={16} color="muted" />}
      </Content>
      {actions && <View style={styles.actions}>{actions}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', backgroundColor: COLORS.surface },
  selected: { backgroundColor: COLORS.selected },
  content: {
    flex: 1,
    minHeight: SIZES.control + SPACING.xs,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  contentBesideActions: { paddingRight: SPACING.sm },
  texts: { flex: 1, gap: 2 },
  actions: { flexDirection: 'row', alignItems: 'center', paddingRight: SPACING.sm },
});
