// Messages: each proposal's threads, their unread counts, and incoming pushes.

export { default as MessagesView } from './MessagesView';
export { default as PushHost } from './PushHost';
export { default as UnreadChip } from './UnreadChip';
export { useUnreadCount } from './useThreads';
