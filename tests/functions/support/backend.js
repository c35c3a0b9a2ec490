// Runs the functions in the test's process, against the emulators and a loopback SMTP server.

import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { env } from 'node:process';
import { after, before } from 'node:test';

import { createFunctions } from '../../../functions/createFunctions.js';
import { advanceClock, installClock } from './clock.js';
import { enforceIndexes } from './indexEnforcement.js';
import { createMemoryMedia, createPushRecorder } from './services.js';
import { createSmtpServer } from './smtpServer.js';

// A callable's request and response travel as JSON, in which the SDKs encode undefined as null.
function copyAsJson(value) {
  return JSON.parse(JSON.stringify(value, (key, element) => element ?? null));
}

function buildAuth({ userId, email, isVerified = true }) {
  const token = { email, email_verified: isVerified };
  return { uid: userId, token };
}

/** Returns call(name, user, data) for the functions built with `services`. `user` may be null. */
export function createCaller(services) {
  const functions = createFunctions(services);
  return async function call(name, user, data) {
    advanceClock();
    const request = { auth: user && buildAuth(user), data: copyAsJson(data) };
    return copyAsJson(await functions[name].run(request));
  };
}

/** Call once, at the top of a test file. `serviceOverrides` add to or replace Push and Media. */
export function setUpBackend(serviceOverrides = {}) {
  assert.ok(env.FIRESTORE_EMULATOR_HOST, 'FIRESTORE_EMULATOR_HOST is not set.');
  assert.ok(env.FIREBASE_AUTH_EMULATOR_HOST, 'FIREBASE_AUTH_EMULATOR_HOST is not set.');
  // Test files run concurrently. In a project of its own, each has its own data and locks.
  env.GCLOUD_PROJECT = `demo-functions-${randomUUID().slice(0, 8)}`;
  installClock();
  enforceIndexes();
  const smtp = createSmtpServer();
  const services = { push: createPushRecorder(), media: createMemoryMedia(), ...serviceOverrides };

  before(async () => {
    await smtp.start();
    Object.assign(env, {
      SMTP_URL: smtp.getUrl(),
      MAIL_FROM: 'Miterline <mail@example.com>',
      APP_URL: 'https://app.example.com',
      HOMEOWNER_PAGE_URL: 'https://proposals.example.com',
    });
  });
  after(() => smtp.stop());

  return { ...services, services, smtp, call: createCaller(services) };
}

/** Asserts that `promise` rejects with a refusal whose `details.reason` is `expectedReason`. */
export function assertRefusal(promise, expectedReason) {
  return assert.rejects(promise, (error) => {
    assert.equal(error.details?.reason, expectedReason, error.stack);
    return true;
  });
}

/** Sets the setting `name` to `value` until the test of `context` ends. */
export function overrideSetting(context, name, value) {
  const originalValue = env[name] ?? '';
  env[name] = value;
  context.after(() => {
    env[name] = originalValue;
  });
}
