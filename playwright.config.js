// Browser tests: the installed Chromium at phone size, against the local stack.

import { defineConfig } from '@playwright/test';

import { getAdminEnvironment, getFunctionsEnvironment } from './dev/runner/environment.js';
import { findChromium } from './functions/printing/findChromium.js';
import { STACK } from './tests/support/stack.js';
import { PHONE_VIEWPORT } from './tests/support/viewports.js';

// Tests arrange data with the Admin SDK and the functions' own code.
Object.assign(process.env, getAdminEnvironment(STACK), getFunctionsEnvironment(STACK));

export const LAUNCH_OPTIONS = {
  // The headless shell has no window to build for each test, which saves a third of the time.
  executablePath: findChromium(['chromium-headless-shell']),
  // After a network error the Firestore SDK probes a Google host. Tests stay on loopback.
  args: ['--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1, EXCLUDE localhost'],
};

export default defineConfig({
  testDir: 'tests/e2e',
  globalSetup: './tests/support/globalSetup.js',
  forbidOnly: Boolean(process.env.CI),
  fullyParallel: true,
  // Tests spend a third of their time waiting, so three workers fill two cores.
  workers: 3,
  // The emulator can miss a commit made while a listener registers. A retry is reported as flaky.
  retries: process.env.CI ? 1 : 0,
  reporter: 'list',
  // The first call to each emulated function starts a process, and the first print a browser.
  timeout: 90_000,
  expect: { timeout: 20_000 },
  use: {
    baseURL: STACK.appUrl,
    viewport: PHONE_VIEWPORT,
    locale: 'en-US',
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    // A test's pages are too short-lived for V8's optimizing compilers to repay their CPU time.
    launchOptions: { ...LAUNCH_OPTIONS, args: [...LAUNCH_OPTIONS.args, '--js-flags=--max-opt=1'] },
  },
});
