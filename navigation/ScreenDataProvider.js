// Pauses a screen's synced data while another screen covers it, so edits there do not render it.

import { use, useMemo } from 'react';

import { SyncStoreContext } from '@services/sync';

function createScreenStore(store, navigation) {
  function subscribeToStore(listener) {
    const unsubscribeFromFocus = navigation.addListener('focus', listener);
    const unsubscribeFromStore = store.subscribe(({ statuses }, previousState) => {
      // A change of status, such as revoked access, reaches covered screens too.
      if (navigation.isFocused() || statuses !== previousState.statuses) listener();
    });
    return () => {
      unsubscribeFromFocus();
      unsubscribeFromStore();
    };
  }
  return { ...store, subscribe: subscribeToStore };
}

// The stack's own `freezeOnBlur` option has no effect in a browser.
export default function ScreenDataProvider({ navigation, children }) {
  const store = use(SyncStoreContext);
  const screenStore = useMemo(() => createScreenStore(store, navigation), [store, navigation]);
  return <SyncStoreContext value={screenStore}>{children}</SyncStoreContext>;
}
