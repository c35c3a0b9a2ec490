// The system's notifications on this device. A payload is { title, body, path }, as in Push.

export {
  requestNotificationPermission,
  stopNotifications,
  subscribeToNotifications,
} from './systemNotifications';
