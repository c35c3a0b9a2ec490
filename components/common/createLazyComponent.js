// Wraps a component that lives in its own chunk, with a spinner and a retry if it fails to load.

import { useEffect } from 'react';
import { create } from 'zustand';

import { preloadModule } from '@utils/preloadModule';

import EmptyState from './EmptyState';
import LoadingState from './LoadingState';

/** React.lazy is not used, because it caches a failed import for the life of the page. */
export function createLazyComponent(loadModule) {
  const useChunk = create(() => ({ Component: null, error: null }));
  preloadModule(loadModule);

  async function loadComponent() {
    useChunk.setState({ error: null });
    try {
      useChunk.setState({ Component: (await loadModule()).default });
    } catch (error) {
      console.warn('Chunk failed to load:', error);
      useChunk.setState({ error });
    }
  }

  return function LazyComponent(props) {
    const { Component, error } = useChunk();
    useEffect(() => {
      if (!Component) loadComponent();
    }, [Component]);

    if (Component) return <Component {...props} />;
    if (!error) return <LoadingState />;
    return (
      <EmptyState
        icon="cloud-offline-outline"
        title="This part didn’t load"
        hint="Check your connection. Your work is safe."
        action={{ label: 'Try again', onPress: loadComponent }}
      />
    );
  };
}
