// A scrolling row of text tabs, each { value, label, badgeCount? }, with a blue underline.

import { memo, useEffect, useRef, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { COLORS, SIZES, SPACING } from '@constants/theme';

import Badge from './Badge';
import Text from './Text';
import Touchable from './Touchable';

// More fitted tabs than this fit a 360-point screen only in the smaller font.
const MAX_LARGE_FONT_TAB_COUNT = 3;

/** With `isFitted`, the tabs share the row's width, and scroll only if their labels exceed it. */
function TopTabs({ label, tabs, value, onChange, isFitted }) {
  const hasSmallFont = isFitted && tabs.length > MAX_LARGE_FONT_TAB_COUNT;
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
        contentContainerStyle={styles.content}
      >
        <View
          role="tablist"
          aria-label={label}
          style={[styles.tabs, isFitted && styles.fittedTabs]}
        >
          {tabs.map((tab) => (
            <Touchable
              key={tab.value}
              role="tab"
              aria-selected={tab.value === value}
              onLayout={({ nativeEvent }) => recordOffset(tab.value, nativeEvent.layout)}
              onPress={() => onChange(tab.value)}
              style={[
                styles.tab,
                isFitted && styles.fittedTab,
                tab.value === value && styles.selectedTab,
              ]}
            >
              <Text
                variant="strong"
                color={tab.value === value ? 'accent' : 'secondary'}
                numberOfLines={1}
                style={[styles.label, hasSmallFont && styles.smallLabel]}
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
  content: { flexGrow: 1 },
  tabs: { flexDirection: 'row', paddingHorizontal: SPACING.xs },
  fittedTabs: { flexGrow: 1, paddingHorizontal: 0 },
  tab: {
    minHeight: SIZES.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.md,
    borderBottomWidth: 2,
    borderBottomColor: COLORS.transparent,
  },
  fittedTab: {
    minWidth: SIZES.touchTarget,
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: SPACING.xs,
  },
  label: { maxWidth: 260 },
  smallLabel: { fontSize: 13 },
  selectedTab: { borderBottomColor: COLORS.accent },
});
