// The modal around a dialog: centered when wide, a sheet on a phone, and clear of the keyboard.

import { Pressable, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { COLORS, RADII, SHADOWS, SIZES, SPACING } from '@constants/theme';
import { useIsWide } from '@hooks/useIsWide';

import { useFocusRestore } from './focusHooks';
import { KeyboardAvoidingView } from './keyboardViews';
import ModalWindow from './ModalWindow';
import { detectRepeatedTap } from './repeatedTaps';
import SlideInView from './SlideInView';
import ToastHost from './ToastHost';

export default function DialogFrame({ label, isTall, isPageSize, onRequestClose, children }) {
  const insets = useSafeAreaInsets();
  const isWide = useIsWide();
  useFocusRestore();

  return (
    <ModalWindow transparent label={label} onRequestClose={onRequestClose}>
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        style={styles.overlay}
      >
        <View
          style={[styles.area, isWide && styles.wideArea, { paddingTop: insets.top + SPACING.xl }]}
        >
          <SlideInView
            onAccessibilityEscape={onRequestClose}
            style={[
              styles.panel,
              isWide ? styles.widePanel : { paddingBottom: insets.bottom },
              isTall && styles.tallPanel,
              isPageSize && styles.pagePanel,
            ]}
          >
            {children}
          </SlideInView>
          <Pressable
            accessible={false}
            tabIndex={-1}
            onPress={(event) => !detectRepeatedTap(event) && onRequestClose()}
            style={StyleSheet.absoluteFill}
          />
        </View>
      </KeyboardAvoidingView>
      {/* At the bottom, a toast would cover a short sheet's fields or a centered dialog's buttons. */}
      <ToastHost isInDialog position={isTall && !isWide ? 'bottom' : 'top'} />
    </ModalWindow>
  );
}

const styles = StyleSheet.create({
  overlay: { flex: 1, backgroundColor: COLORS.overlay },
  area: { flex: 1, alignItems: 'center', justifyContent: 'flex-end' },
  wideArea: { justifyContent: 'center', paddingBottom: SPACING.xl },
  panel: {
    zIndex: 1,
    flexShrink: 1,
    width: '100%',
    maxWidth: SIZES.content,
    overflow: 'hidden',
    borderTopLeftRadius: RADII.dialog,
    borderTopRightRadius: RADII.dialog,
    backgroundColor: COLORS.surface,
    boxShadow: SHADOWS.dialog,
  },
  widePanel: { maxWidth: SIZES.dialog, maxHeight: 760, borderRadius: RADII.dialog },
  pagePanel: { maxWidth: SIZES.content, maxHeight: '100%' },
  tallPanel: { flexGrow: 1, flexBasis: 0 },
});
