// A scrolling row of text tabs, each { value, label, badgeCount? }, with a blue underline.

import { memo, useEffect, useRef, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { COLORS, SIZES, SPACING } from '@constants/theme';

import Badge from './Badge';
import Text from './Text';
import Touchable from './Touchable';

function TopTabs({ label, tabs, value, onChange }) {
  const scrollViewRef = useRef(null);
  const [offsetsByValue, setOffsetsByValue] = useState({});
  const selectedOffset = offsetsByValue[value] ?? 0;

  // Keeps the selected tab in view, with the end of the previous one.
  useEffect(() => {
    scrollViewRef.current.scrollTo({ x: Math.max(0, selectedOffset - 2 * SIZES.touchTarget) });
  }, [selectedOffset]);

  function recordOffset(tabValue, { x }) {
    setOffsetsByValue((offsets) => ({ ...offsets, [tabValue]: x }));
  }

  return (
    <View style={styles.bar}>
      <ScrollView
        ref={scrollViewRef}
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
              onLayout={({ nativeEvent }) => recordOffset(tab.value, nativeEvent.layout)}
              onPress={() => onChange(tab.value)}
              style={[styles.tab, tab.value === value && styles.selectedTab]}
            >
              <Text
                variant="strong"
                color={tab.value === value ? 'accent' : 'secondary'}
                numberOfLines={1}
                style={styles.label}
              >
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

export default memo(TopTabs);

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
  label: { maxWidth: 260 },
  selectedTab: { borderBottomColor: COLORS.accent },
});
