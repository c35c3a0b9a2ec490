// The outbox as users see it: the header's indicator, the lasting banners and the list of items.

export { default as SyncBanners } from './SyncBanners';
export { default as SyncIndicator } from './SyncIndicator';
export { default as SyncQueueView } from './SyncQueueView';
export { useUnsyncedCount } from './useQueueRows';
