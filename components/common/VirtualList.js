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
      // Memoizes the list's renderer, so that a cell whose item is unchanged does not render.
      strictMode
      renderScrollComponent={renderScrollView}
      contentContainerStyle={[layoutStyles.column, contentContainerStyle]}
      {...listProps}
    />
  );
}
