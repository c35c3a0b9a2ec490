// The tab bar of a phone or a tablet in portrait. It has no height while the rail shows.

import { BottomTabBarHeightCallbackContext } from '@react-navigation/bottom-tabs';
import { use } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, Text, Touchable } from '@components/common';
import { ROUTES } from '@constants/routes';
import { COLORS, SIZES, SPACING } from '@constants/theme';
import { InvitationBadge } from '@modules/team';

import { TAB_ROUTES } from './routeTable';
import { useHasRail } from './useHasRail';

const MAX_LABEL_SCALE = 1.5;

function TabItem({ route, isSelected, onPress }) {
  const color = isSelected ? 'accent' : 'secondary';
  return (
    <Touchable role="tab" aria-selected={isSelected} onPress={onPress} style={styles.item}>
      <Icon name={route.icon} size={22} color={color} />
      <Text variant="label" color={color} maxFontSizeMultiplier={MAX_LABEL_SCALE}>
        {route.title}
      </Text>
      {route.name === ROUTES.TEAM && <InvitationBadge style={styles.badge} />}
    </Touchable>
  );
}

export default function BottomTabBar({ state, navigation, insets }) {
  const reportHeight = use(BottomTabBarHeightCallbackContext);
  const hasRail = useHasRail();

  return (
    <View onLayout={({ nativeEvent }) => reportHeight(nativeEvent.layout.height)}>
      {!hasRail && (
        <View role="navigation" style={[styles.bar, { paddingBottom: insets.bottom }]}>
          <View role="tablist" aria-label="Main" style={styles.items}>
            {TAB_ROUTES.map((route, index) => (
              <TabItem
                key={route.name}
                route={route}
                isSelected={index === state.index}
                onPress={() => navigation.navigate(route.name)}
              />
            ))}
          </View>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { borderTopWidth: 1, borderTopColor: COLORS.border, backgroundColor: COLORS.surface },
  items: { flexDirection: 'row' },
  item: {
    flex: 1,
    minHeight: SIZES.header,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
  },
  badge: { position: 'absolute', top: 2, left: '50%', marginLeft: SPACING.sm },
});
