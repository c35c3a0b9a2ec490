// Bundles the functions with lib/ into a directory that deploys on its own.

import { existsSync } from 'node:fs';
import { copyFile, readFile, writeFile } from 'node:fs/promises';
import { isBuiltin } from 'node:module';
import path from 'node:path';

import { build } from 'esbuild';

const SETTINGS_PATH = 'functions/.env';
const PACKAGE_NAME_PATTERN = /^(@[^/]+\/)?[^/]+/;

async function readJson(filePath) {
  return JSON.parse(await readFile(filePath, 'utf8'));
}

/** Returns the packages that the bundle imports, at the versions that the tests ran with. */
async function collectDependencies(metafile) {
  const { packages } = await readJson('package-lock.json');
  const names = Object.values(metafile.outputs)
    .flatMap((output) => output.imports)
    .filter((entry) => entry.external && !isBuiltin(entry.path))
    .map((entry) => PACKAGE_NAME_PATTERN.exec(entry.path)[0])
    .sort();
  return Object.fromEntries(names.map((name) => [name, packages[`node_modules/${name}`].version]));
}

export async function bundleFunctions(outputDirectory) {
  const { metafile } = await build({
    entryPoints: ['functions/index.js'],
    outdir: outputDirectory,
    bundle: true,
    format: 'esm',
    platform: 'node',
    packages: 'external',
    // Keeps what a handler loads with import() out of every other function's cold start.
    splitting: true,
    sourcemap: true,
    metafile: true,
  });
  const manifest = {
    ...(await readJson('functions/package.json')),
    dependencies: await collectDependencies(metafile),
  };
  await writeFile(path.join(outputDirectory, 'package.json'), JSON.stringify(manifest, null, 2));
  if (existsSync(SETTINGS_PATH)) await copyFile(SETTINGS_PATH, path.join(outputDirectory, '.env'));
  console.log(`Bundled: ${outputDirectory}`);
}
