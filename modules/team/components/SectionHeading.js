// A heading above a group of cards, with a caption.

import { View } from 'react-native';

import { Text } from '@components/common';

export default function SectionHeading({ title, caption }) {
  return (
    <View>
      <Text role="heading" aria-level={2} variant="header" numberOfLines={3}>
        {title}
      </Text>
      <Text variant="caption">{caption}</Text>
    </View>
  );
}
