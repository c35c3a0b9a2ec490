// The functions bundle deploys on its own, and holds nothing from dev/.

import assert from 'node:assert/strict';
import { cp, mkdir, mkdtemp, readdir, readFile, rm, symlink } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import test from 'node:test';

import { api as sourceFunctions } from '../../functions/index.js';
import { readFilesUnder } from './support/readFiles.js';

const BUNDLE_DIRECTORY = 'dist/functions';

/** Copies the bundle out of the checkout, where only its declared dependencies resolve. */
async function installBundle(context) {
  const directory = await mkdtemp(path.join(tmpdir(), 'miterline-bundle-'));
  context.after(() => rm(directory, { recursive: true }));
  await cp(BUNDLE_DIRECTORY, directory, { recursive: true });

  const { dependencies } = JSON.parse(await readFile(path.join(directory, 'package.json')));
  for (const name of Object.keys(dependencies)) {
    const linkPath = path.join(directory, 'node_modules', name);
    await mkdir(path.dirname(linkPath), { recursive: true });
    await symlink(path.resolve('node_modules', name), linkPath);
  }
  return directory;
}

test('the bundle is built only from functions/ and lib/', () => {
  const sources = readFilesUnder(BUNDLE_DIRECTORY, /\.map$/).flatMap(
    (map) => JSON.parse(map).sources,
  );
  const topDirectories = sources.map(
    (source) => path.join(BUNDLE_DIRECTORY, source).split(path.sep)[0],
  );

  assert.deepEqual(new Set(topDirectories), new Set(['functions', 'lib']));
});

test('outside the checkout, the bundle exports every function', async (context) => {
  const directory = await installBundle(context);

  const { api } = await import(path.join(directory, 'index.js'));

  assert.deepEqual(Object.keys(api), Object.keys(sourceFunctions));
});

test('outside the checkout, every lazily imported chunk loads', async (context) => {
  const directory = await installBundle(context);
  const chunkNames = (await readdir(directory)).filter((name) => name.endsWith('.js'));

  await assert.doesNotReject(
    Promise.all(chunkNames.map((name) => import(path.join(directory, name)))),
  );
});
