// Loads lazy chunks shortly after start, so that they are there when a browser goes offline.

const PRELOAD_DELAY_MS = 4000;

const moduleLoaders = [];

/** Registers `loadModule`, a function that calls `import()`, for preloading, and returns it. */
export function preloadModule(loadModule) {
  moduleLoaders.push(loadModule);
  return loadModule;
}

async function loadRegisteredModules() {
  // Iterates the live array, because a loaded chunk can register further chunks.
  for (const loadModule of moduleLoaders) {
    await loadModule().catch((error) => {
      console.warn('Chunk preload failed; it is requested again on first use:', error);
    });
  }
}

/** Returns a function that cancels the scheduled preload. */
export function schedulePreload() {
  const timer = setTimeout(loadRegisteredModules, PRELOAD_DELAY_MS);
  return () => clearTimeout(timer);
}
