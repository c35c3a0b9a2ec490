// The header button that shows the state of sync and opens its list.

import { useNavigation, useRoute } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { IconButton } from '@components/common';
import { ROUTES } from '@constants/routes';
import { SPACING } from '@constants/theme';
import { useSyncSummary } from '@services/sync';

const SAVED_APPEARANCE = { icon: 'cloud-done-outline', color: 'muted', label: 'Sync: saved' };

const APPEARANCES_BY_STATE = {
  saved: SAVED_APPEARANCE,
  // An edit in transit is already on the device. An icon of its own would flicker during typing.
  saving: SAVED_APPEARANCE,
  waiting: {
    icon: 'cloud-offline-outline',
    color: 'warning',
    label: 'Sync: waiting for connection',
  },
  attention: { icon: 'alert-circle', color: 'danger', label: 'Sync: needs attention' },
};

export default function SyncIndicator() {
  const navigation = useNavigation();
  const route = useRoute();
  const { state } = useSyncSummary();
  if (route.name === ROUTES.SYNC_QUEUE) return null;

  return (
    <IconButton
      {...APPEARANCES_BY_STATE[state]}
      onPress={() => navigation.navigate(ROUTES.SYNC_QUEUE)}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({
  // The button's own padding separates it from the title.
  button: { marginLeft: -SPACING.sm },
});
