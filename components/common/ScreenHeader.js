// A screen's top bar: Back, title, the sync indicator and actions.

import { useNavigation, useRoute } from '@react-navigation/native';
import { dequal } from 'dequal';
import { memo, use, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { COLORS, SIZES, SPACING } from '@constants/theme';

import { ScreenSlotsContext } from './contexts';
import { useScreenFocus } from './focusHooks';
import HeaderTitle from './HeaderTitle';
import IconButton from './IconButton';

const BackButton = memo(function BackButton({ backTo }) {
  const navigation = useNavigation();
  const route = useRoute();

  function goBack() {
    // Only a route opened by a link or a reload has a `path`. Below it are just the tabs.
    const isParentMissing = route.path && navigation.getState().index <= 1;
    if (backTo && isParentMissing) navigation.popTo(backTo.name, backTo.params);
    else navigation.goBack();
  }

  return <IconButton icon="chevron-back" label="Back" color="heading" onPress={goBack} />;
}, dequal);

export default function ScreenHeader({ title, subtitle, hasBack, backTo, actions }) {
  const { indicator } = use(ScreenSlotsContext);
  const insets = useSafeAreaInsets();
  const headingRef = useRef(null);
  useScreenFocus(headingRef);

  return (
    <View style={[styles.header, { paddingTop: insets.top }]}>
      {hasBack && <BackButton backTo={backTo} />}
      <View style={[styles.titles, !hasBack && styles.leadingTitles]}>
        <HeaderTitle
          ref={headingRef}
          tabIndex={-1}
          title={title}
          subtitle={subtitle}
          aria-level={1}
          variant={hasBack ? 'header' : 'title'}
          style={styles.heading}
        />
      </View>
      {indicator}
      {actions}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACING.xs,
    paddingRight: SPACING.sm,
    borderBottomWidth: 1,
    borderBottomColor: COLORS.border,
    backgroundColor: COLORS.surface,
  },
  titles: { flex: 1, minHeight: SIZES.header, justifyContent: 'center', paddingRight: SPACING.sm },
  // The heading takes the focus only to be read out, so it draws no focus ring.
  heading: { outlineStyle: 'solid', outlineWidth: 0 },
  leadingTitles: { paddingLeft: SPACING.md },
});
