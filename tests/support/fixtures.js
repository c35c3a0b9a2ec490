// Playwright's `test`, extended to fail on any browser error and to open pages for more users.

import { expect, test as baseTest } from '@playwright/test';

import { terminateChannelsOnClose } from './firestoreChannels.js';
import { signIn } from './signIn.js';
import { STACK } from './stack.js';

// What Chromium and the Firestore SDK log when a test goes offline or aborts a request.
const DISCONNECTION_PATTERNS = [
  /net::ERR_(INTERNET_DISCONNECTED|FAILED)\b/,
  /Could not reach Cloud Firestore backend/,
  /\/images\/cleardot\.gif/,
];

// Races that the SDK retries: a request on a stream that has just closed, and a contended commit.
const FIRESTORE_RACE_PATTERNS = [
  /status of 400 .*\/(Listen|Write)\/channel\?/,
  /status of (400|409) .*\/documents:commit/,
];

// The Auth emulator's own pages, which e-mailed links open, have no icon.
const AUTH_ICON_PATTERN = new RegExp(`:${STACK.ports.auth}/favicon.ico`);

export function createErrorMonitor() {
  const messages = [];
  const allowedPatterns = [
    ...DISCONNECTION_PATTERNS,
    ...FIRESTORE_RACE_PATTERNS,
    AUTH_ICON_PATTERN,
  ];
  return {
    watchContext(context) {
      context.on('weberror', (webError) => {
        const { message, stack } = webError.error();
        messages.push(stack || message);
      });
      context.on('console', (message) => {
        if (message.type() === 'error')
          messages.push(`${message.text()} (${message.location().url})`);
      });
    },
    allowPattern: (pattern) => allowedPatterns.push(pattern),
    listUnexpectedErrors: () =>
      messages.filter((message) => !allowedPatterns.some((pattern) => pattern.test(message))),
  };
}

export const test = baseTest.extend({
  errorMonitor: [
    async ({ context }, provide) => {
      const errorMonitor = createErrorMonitor();
      errorMonitor.watchContext(context);
      terminateChannelsOnClose(context);
      await provide(errorMonitor);
      expect(errorMonitor.listUnexpectedErrors(), 'console errors and uncaught errors').toEqual([]);
    },
    { auto: true },
  ],

  /** allowConsoleError(pattern) accepts an error that the test causes on purpose. */
  allowConsoleError: ({ errorMonitor }, provide) => provide(errorMonitor.allowPattern),

  /** openPage(user or null, path, contextOptions) opens a page in a browser context of its own. */
  openPage: async ({ browser, errorMonitor }, provide) => {
    const contexts = [];
    await provide(async (user, path, contextOptions) => {
      const context = await browser.newContext(contextOptions);
      contexts.push(context);
      errorMonitor.watchContext(context);
      terminateChannelsOnClose(context);
      const page = await context.newPage();
      await (user ? signIn(page, user, path) : page.goto(path));
      return page;
    });
    await Promise.all(contexts.map((context) => context.close()));
  },
});

export { expect };
