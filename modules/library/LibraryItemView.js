// One library item as a screen of its own.

import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { Screen } from '@components/common';
import { ROUTES } from '@constants/routes';
import { useLeaveGuard } from '@hooks/useLeaveGuard';
import { getTabRoute, navigateToTab } from '@utils/navigateToTab';

import ItemEditor from './components/ItemEditor';
import ItemSource from './components/ItemSource';
import { findTab } from './tabs';

export default function LibraryItemView({ tabId, itemId }) {
  const navigation = useNavigation();
  const tab = findTab(tabId);
  const [isDirty, setIsDirty] = useState(false);
  const leaveGuard = useLeaveGuard(isDirty);
  const listParams = { tab: tab.collection };

  function closeItem() {
    leaveGuard.allowLeave();
    navigateToTab(navigation, ROUTES.LIBRARY, listParams);
  }

  const renderFrame = (frame) => (
    <Screen
      scroll
      backTo={getTabRoute(ROUTES.LIBRARY, listParams)}
      leaveGuard={leaveGuard}
      {...frame}
    />
  );

  return (
    <ItemSource tab={tab}>
      {(source) => (
        <ItemEditor
          key={itemId}
          {...source}
          tab={tab}
          itemId={itemId}
          onDirtyChange={setIsDirty}
          onClose={closeItem}
          renderFrame={renderFrame}
        />
      )}
    </ItemSource>
  );
}
