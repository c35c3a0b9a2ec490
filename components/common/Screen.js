// The frame of a screen: header, body, and a footer fixed at the bottom, above the keyboard.

import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { use, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { COLORS, SPACING } from '@constants/theme';
import { useIsWide } from '@hooks/useIsWide';

import BlueprintBackdrop from './BlueprintBackdrop';
import { FooterHeightContext, ScreenSlotsContext, SubmitContext } from './contexts';
import { KeyboardStickyView } from './keyboardViews';
import { layoutStyles } from './layoutStyles';
import LeaveGuardDialog from './LeaveGuardDialog';
import ScreenHeader from './ScreenHeader';
import ScrollPane from './ScrollPane';
import { useToastInset } from './toastClearance';

/**
 * With `scroll`, the children are laid out in a ScrollPane; otherwise they fill the body.
 * `backTo` is the { name, params } to which Back leads when the screen was opened by a link.
 * Under a TwoPane, `footerSpan` is 'bothPanes', 'primaryPane' or 'listPane'.
 */
export default function Screen({
  title,
  subtitle,
  backTo,
  actions,
  scroll,
  hasBackdrop,
  footer,
  footerSpan,
  onSubmit = null,
  leaveGuard,
  children,
}) {
  const { banner } = use(ScreenSlotsContext);
  const tabBarHeight = use(BottomTabBarHeightContext);
  const isWide = useIsWide();
  const insets = useSafeAreaInsets();
  const [measuredFooterHeight, setMeasuredFooterHeight] = useState(0);
  const footerHeight = footer ? measuredFooterHeight : 0;
  const heightBelowFooter = tabBarHeight || insets.bottom;
  const isTab = tabBarHeight !== undefined;
  // A visible tab bar already includes the bottom inset.
  const bottomInset = { paddingBottom: tabBarHeight ? 0 : insets.bottom };
  useToastInset(footerHeight + heightBelowFooter);

  return (
    <View role="main" style={styles.screen}>
      {hasBackdrop && <BlueprintBackdrop />}
      <ScreenHeader
        title={title}
        subtitle={subtitle}
        hasBack={!isTab}
        backTo={backTo}
        actions={actions}
      />
      {banner}
      <SubmitContext value={onSubmit}>
        <FooterHeightContext value={footerHeight}>
          <View style={[styles.body, !footer && bottomInset]}>
            {scroll ? <ScrollPane>{children}</ScrollPane> : children}
          </View>
        </FooterHeightContext>
      </SubmitContext>
      {footer && (
        <KeyboardStickyView
          offset={{ opened: heightBelowFooter }}
          style={[styles.footer, bottomInset]}
        >
          <View
            onLayout={({ nativeEvent }) => setMeasuredFooterHeight(nativeEvent.layout.height)}
            style={[layoutStyles.column, styles.footerContent, isWide && styles[footerSpan]]}
          >
            {footer}
          </View>
        </KeyboardStickyView>
      )}
      {leaveGuard?.isBlocking && <LeaveGuardDialog guard={leaveGuard} />}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: COLORS.background },
  body: { flex: 1 },
  footer: { borderTopWidth: 1, borderTopColor: COLORS.border, backgroundColor: COLORS.surface },
  footerContent: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
  bothPanes: { maxWidth: '100%' },
  primaryPane: { alignSelf: 'flex-start', maxWidth: '50%' },
  listPane: { ...layoutStyles.listPane, alignSelf: 'flex-start' },
});
