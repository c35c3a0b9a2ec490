// Starts the stack for a Playwright run, and returns the teardown that stops it.

import { createSupervisor } from '../../dev/runner/supervisor.js';
import { startTestStack } from './startTestStack.js';

export default async function setUpStack() {
  const supervisor = createSupervisor();
  try {
    await startTestStack(supervisor);
  } catch (error) {
    await supervisor.releaseResources();
    throw error;
  }
  return supervisor.releaseResources;
}
