// The navy rail that replaces the bottom tabs in the widest windows, and stays beside detail screens.

import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { BrandMark, Icon, Row, Text, Touchable } from '@components/common';
import { ROUTES } from '@constants/routes';
import { COLORS, RADII, SIZES, SPACING } from '@constants/theme';
import { useAccount } from '@modules/account';
import { InvitationBadge } from '@modules/team';

import { TAB_ROUTES } from './routeTable';

function RailItem({ route, isSelected, onPress }) {
  const color = isSelected ? 'onDark' : 'onDarkMuted';
  return (
    <Touchable
      role="tab"
      aria-selected={isSelected}
      onPress={onPress}
      style={[styles.item, isSelected && styles.selectedItem]}
    >
      {isSelected && <View style={styles.selectionBar} />}
      <Icon name={route.icon} color={color} />
      <Text variant="strong" color={color}>
        {route.title}
      </Text>
      {route.name === ROUTES.TEAM && <InvitationBadge />}
    </Touchable>
  );
}

export default function NavigationRail({ selectedName, onSelect }) {
  const { user, company } = useAccount();
  const insets = useSafeAreaInsets();

  return (
    <View
      role="navigation"
      style={[styles.rail, { borderTopWidth: insets.top, paddingBottom: insets.bottom }]}
    >
      <Row gap="xs" style={styles.brand}>
        <BrandMark size={36} />
        <Text variant="header" color="onDark">
          Miterline
        </Text>
      </Row>
      <View role="tablist" aria-label="Main" style={styles.items}>
        {TAB_ROUTES.map((route) => (
          <RailItem
            key={route.name}
            route={route}
            isSelected={route.name === selectedName}
            onPress={() => onSelect(route.name)}
          />
        ))}
      </View>
      <View style={styles.account}>
        <Text variant="strong" color="onDark" numberOfLines={1}>
          {user.name}
        </Text>
        <Text variant="caption" color="onDarkMuted" numberOfLines={1}>
          {company.name}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  rail: {
    width: SIZES.rail,
    paddingHorizontal: SPACING.sm,
    // The top border lies under the status bar, whose dark text is unreadable on navy.
    borderTopColor: COLORS.surface,
    backgroundColor: COLORS.rail,
  },
  brand: { minHeight: SIZES.header, paddingHorizontal: SPACING.sm },
  items: { flex: 1, gap: SPACING.xs, paddingTop: SPACING.lg },
  item: {
    minHeight: SIZES.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    overflow: 'hidden',
    borderRadius: RADII.control,
  },
  selectedItem: { backgroundColor: COLORS.onDarkFill },
  selectionBar: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: 0,
    width: 4,
    backgroundColor: COLORS.accent,
  },
  account: { padding: SPACING.lg },
});
