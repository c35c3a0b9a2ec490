// An icon, a headline, a hint and the button that fills the empty list.

import { StyleSheet, View } from 'react-native';

import { SPACING } from '@constants/theme';

import Button from './Button';
import Icon from './Icon';
import Text from './Text';

export default function EmptyState({ icon, title, hint, action, style, children }) {
  return (
    <View style={[styles.container, style]}>
      <Icon name={icon} size={48} color="muted" />
      <Text role="heading" aria-level={2} variant="header" align="center" style={styles.text}>
        {title}
      </Text>
      {Boolean(hint) && (
        <Text color="secondary" align="center" style={styles.text}>
          {hint}
        </Text>
      )}
      {action && <Button style={styles.action} {...action} />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    padding: SPACING.xl,
  },
  text: { width: '100%', maxWidth: 340 },
  action: { marginTop: SPACING.md },
});
