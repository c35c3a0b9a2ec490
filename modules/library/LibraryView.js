// The Library's tabs. When wide, an item opens beside the list; otherwise in a screen of its own.

import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

import { Button, EmptyState, Screen, TopTabs, TwoPane } from '@components/common';
import { ROUTES } from '@constants/routes';
import { useIsWide } from '@hooks/useIsWide';

import EditorPane from './components/EditorPane';
import ItemEditor, { NEW_ITEM_ID } from './components/ItemEditor';
import ItemList from './components/ItemList';
import ItemSource from './components/ItemSource';
import ProductTaskCard from './products/ProductTaskCard';
import { findTab, TAB_OPTIONS } from './tabs';
import { useSelection } from './useSelection';

export default function LibraryView({ tabId, onTabChange }) {
  const navigation = useNavigation();
  const isWide = useIsWide();
  const tab = findTab(tabId);
  const { itemId, setItemId, setIsDirty, confirmAndRun, leaveGuard } = useSelection();

  const openItem = useCallback(
    ({ id }) => {
      if (!isWide) navigation.navigate(ROUTES.LIBRARY_ITEM, { tab: tab.collection, itemId: id });
      else if (id !== itemId) confirmAndRun(() => setItemId(id));
    },
    [isWide, navigation, tab, itemId, confirmAndRun, setItemId],
  );
  const closeItem = () => setItemId(null);

  function changeTab(nextTabId) {
    closeItem();
    onTabChange(nextTabId);
  }

  const importAction = {
    label: 'Import a price list',
    variant: 'secondary',
    onPress: () => navigation.navigate(ROUTES.PRODUCT_IMPORT),
  };
  const renderList = (source) => (
    <ItemList
      {...source}
      tab={tab}
      selectedId={itemId}
      emptyAction={tab.collection === 'products' ? importAction : null}
      onSelect={openItem}
    />
  );
  const renderEditor = (source) => (
    <ItemEditor
      key={itemId}
      {...source}
      tab={tab}
      itemId={itemId}
      onDirtyChange={setIsDirty}
      onClose={closeItem}
      renderFrame={(frame) => <EditorPane {...frame} onClose={() => confirmAndRun(closeItem)} />}
    />
  );
  const placeholder = <EmptyState icon={tab.icon} title={tab.label} hint={tab.purpose} />;
  const newButton = (
    <Button
      label={`New ${tab.noun}`}
      icon="add"
      variant={itemId ? 'secondary' : 'primary'}
      isCompact={isWide}
      onPress={() => openItem({ id: NEW_ITEM_ID })}
    />
  );

  return (
    <Screen
      title="Library"
      actions={isWide && newButton}
      footer={!isWide && !itemId && newButton}
      leaveGuard={leaveGuard}
    >
      <TopTabs
        label="Library sections"
        tabs={TAB_OPTIONS}
        value={tab.collection}
        onChange={(nextTabId) => confirmAndRun(() => changeTab(nextTabId))}
      />
      <ItemSource key={tab.collection} tab={tab}>
        {(source) => (
          <TwoPane
            isList
            isSecondaryOpen={itemId !== null}
            isSecondaryHidden={
              itemId === null && source.status === 'ready' && source.items.length === 0
            }
            primary={renderList(source)}
            secondary={itemId ? renderEditor(source) : placeholder}
          />
        )}
      </ItemSource>
      <ProductTaskCard isFloating />
    </Screen>
  );
}
