// No module reaches itself through its imports, on any platform.

import assert from 'node:assert/strict';
import test from 'node:test';

import { build } from 'esbuild';

const ENTRY_POINTS = ['index.js', 'dev/index.js', 'functions/index.js', 'dev/functions/index.js'];

/** Resolves to { [path]: imported paths } for the project's modules as `platform` resolves them. */
async function readImportGraph(platform) {
  const { metafile } = await build({
    entryPoints: ENTRY_POINTS,
    bundle: true,
    loader: { '.js': 'jsx', '.png': 'empty', '.ttf': 'empty' },
    metafile: true,
    outdir: 'dist',
    packages: 'external',
    resolveExtensions: [`.${platform}.js`, '.js'],
    tsconfig: 'jsconfig.json',
    write: false,
  });
  return Object.fromEntries(
    Object.entries(metafile.inputs).map(([modulePath, { imports }]) => [
      modulePath,
      imports.filter(({ external }) => !external).map(({ path }) => path),
    ]),
  );
}

function findCycles(graph) {
  const cycles = [];
  const visitedPaths = new Set();

  function visitModule(path, importerPaths) {
    if (importerPaths.includes(path)) cycles.push(importerPaths.slice(importerPaths.indexOf(path)));
    if (visitedPaths.has(path)) return;
    visitedPaths.add(path);
    graph[path].forEach((importedPath) => visitModule(importedPath, [...importerPaths, path]));
  }

  Object.keys(graph).forEach((path) => visitModule(path, []));
  return cycles;
}

test('findCycles returns the modules of a cycle', () => {
  assert.deepEqual(findCycles({ a: ['b', 'c'], b: ['c'], c: ['d'], d: ['b'] }), [['b', 'c', 'd']]);
});

for (const platform of ['ios', 'android', 'web']) {
  test(`the ${platform} modules have no import cycle`, async () => {
    const graph = await readImportGraph(platform);

    assert.ok('modules/scope/index.js' in graph, 'The import aliases were not resolved.');
    assert.deepEqual(findCycles(graph), []);
  });
}
