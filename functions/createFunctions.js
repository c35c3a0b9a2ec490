// Wires each handler to its trigger.

import { checkMediaUse, MEDIA_USE_SCHEMA } from './sending/checkMediaUse.js';
import { createCallableFactory } from './shared/callable.js';

/** `services` is { push, media, receiptVerifier }. A build may lack any of them. */
export function createFunctions(services) {
  const createCallable = createCallableFactory(services);

  return {
    checkMediaUse: createCallable(MEDIA_USE_SCHEMA, checkMediaUse),
  };
}
