// A FlatList for a screen: a centered column whose fields stay clear of the keyboard.

import { FlatList } from 'react-native';

import KeyboardScrollView from './KeyboardScrollView';
import { layoutStyles } from './layoutStyles';

const renderScrollView = (scrollViewProps) => <KeyboardScrollView {...scrollViewProps} />;

export default function VirtualList({ contentContainerStyle, ...listProps }) {
  return (
    <FlatList
      initialNumToRender={16}
      windowSize={7}
      renderScrollComponent={renderScrollView}
      contentContainerStyle={[layoutStyles.column, contentContainerStyle]}
      {...listProps}
    />
  );
}
