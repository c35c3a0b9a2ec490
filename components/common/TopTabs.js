// A scrolling row of text tabs, each { value, label, badgeCount? }, with a blue underline.

import { ScrollView, StyleSheet, View } from 'react-native';

import { COLORS, SIZES, SPACING } from '@constants/theme';

import Badge from './Badge';
import Text from './Text';
import Touchable from './Touchable';

export default function TopTabs({ label, tabs, value, onChange }) {
  return (
    <View style={styles.bar}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
      >
        <View role="tablist" aria-label={label} style={styles.tabs}>
          {tabs.map((tab) => (
            <Touchable
              key={tab.value}
              role="tab"
              aria-selected={tab.value === value}
              onPress={() => onChange(tab.value)}
              style={[styles.tab, tab.value === value && styles.selectedTab]}
            >
              <Text variant="strong" color={tab.value === value ? 'accent' : 'secondary'}>
                {tab.label}
              </Text>
              <Badge count={tab.badgeCount} />
            </Touchable>
          ))}
        </View>
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { borderBottomWidth: 1, borderBottomColor: COLORS.border, backgroundColor: COLORS.surface },
  tabs: { flexDirection: 'row', paddingHorizontal: SPACING.xs },
  tab: {
    minHeight: SIZES.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.md,
    borderBottomWidth: 2,
    borderBottomColor: COLORS.transparent,
  },
  selectedTab: { borderBottomColor: COLORS.accent },
});
