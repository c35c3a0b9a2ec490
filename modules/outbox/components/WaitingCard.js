// The dark card of an item that waits or runs, with a button that opens its `route`, if any.

import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { IconButton, ProgressCard, Text, Touchable } from '@components/common';
import { SIZES, SPACING } from '@constants/theme';

/** `action` is an optional { label, onPress }. */
export default function WaitingCard({ title, route, action, ...cardProps }) {
  const navigation = useNavigation();
  const openButton = route && (
    <IconButton
      icon="chevron-forward"
      label={`Open: ${title}`}
      color="onDarkMuted"
      onPress={() => navigation.navigate(route.name, route.params)}
    />
  );
  return (
    <ProgressCard title={title} trailing={openButton} {...cardProps}>
      {action && (
        <Touchable onPress={action.onPress} style={styles.action}>
          <Text variant="strong" color="onDarkAccent">
            {action.label}
          </Text>
        </Touchable>
      )}
    </ProgressCard>
  );
}

const styles = StyleSheet.create({
  // The label lines up with the card's title, and its touch target takes the place of the padding.
  action: {
    minHeight: SIZES.touchTarget,
    alignSelf: 'flex-start',
    justifyContent: 'center',
    marginVertical: -SPACING.sm,
    paddingHorizontal: SPACING.xxl,
  },
});
