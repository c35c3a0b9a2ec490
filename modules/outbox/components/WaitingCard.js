// The dark card of an item that waits or runs, with a button that opens its `route`, if any.

import { useNavigation } from '@react-navigation/native';

import { IconButton, ProgressCard } from '@components/common';

export default function WaitingCard({ title, route, ...cardProps }) {
  const navigation = useNavigation();
  const openButton = route && (
    <IconButton
      icon="chevron-forward"
      label={`Open: ${title}`}
      color="onDarkMuted"
      onPress={() => navigation.navigate(route.name, route.params)}
    />
  );
  return <ProgressCard title={title} trailing={openButton} {...cardProps} />;
}
