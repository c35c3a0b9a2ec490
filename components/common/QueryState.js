// Renders its children once a query is ready, and otherwise the reason why there is no data.

import EmptyState from './EmptyState';
import LoadingState from './LoadingState';

/** `children` may be a function, which is called only when the data is there. */
export default function QueryState({ status, subject = 'page', isMissing, action, children }) {
  if (status === 'loading') return <LoadingState />;
  if (status === 'unavailable') {
    return (
      <EmptyState
        icon="cloud-offline-outline"
        title="Not on this device yet"
        hint={`This ${subject} opens by itself when you’re back online.`}
      />
    );
  }
  if (status === 'denied' || isMissing) {
    return (
      <EmptyState
        icon="lock-closed-outline"
        title={`This ${subject} isn’t available`}
        hint="It was deleted, or you no longer have access to it."
        action={action}
      />
    );
  }
  return typeof children === 'function' ? children() : children;
}
