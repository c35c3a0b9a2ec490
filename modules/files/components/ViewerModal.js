// The dark full-screen modal of the file viewer.

import { Modal, StyleSheet, View } from 'react-native';

import { COLORS } from '@constants/theme';

export default function ViewerModal({ label, onClose, children }) {
  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      aria-label={label}
      onRequestClose={onClose}
    >
      <View onAccessibilityEscape={onClose} style={styles.screen}>
        {children}
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: COLORS.rail },
});
