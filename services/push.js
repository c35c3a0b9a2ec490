// The Push interface to a notification service, and its behavior in a build without one.

/**
 * A payload is { title, body, path }, where `path` is the app path that a tap opens. The server's
 * half of the interface, `send(userId, payload)`, is passed to functions/createFunctions.js.
 *
 * @typedef {object} Push
 * @property {boolean} isAvailable
 * @property {() => Promise<string | null>} register Registers this device for the signed-in user.
 *   Resolves to its push token, or to null if it cannot receive pushes.
 * @property {(listener: (payload: object) => void) => () => void} onReceive Calls `listener` with
 *   each push that arrives while the app is open. Returns the function that unsubscribes.
 */

export const UNAVAILABLE_PUSH = {
  isAvailable: false,
  register: async () => null,
  onReceive: () => () => {},
};
