// The exported web, iOS and Android bundles hold the production entry and nothing from dev/.

import assert from 'node:assert/strict';
import test from 'node:test';

import { TEST_LOGINS, TEST_PASSWORD } from '../../dev/seed/testLogins.js';
import { FIREBASE_CONFIG } from '../../dev/stackConfig.js';
import { readFilesUnder } from './support/readFiles.js';

// String literals survive both minification and compilation to Hermes bytecode.
const PRODUCTION_LITERAL = 'Purchases are not available in this version of Miterline.';
const DEV_LITERALS = [
  FIREBASE_CONFIG.projectId,
  TEST_PASSWORD,
  TEST_LOGINS.firstPlumber.email,
  '/store/accounts/',
  'local-media/',
  'local-push-',
  'Jordan Sample',
];

function findDevLiterals(files) {
  return DEV_LITERALS.filter((literal) => files.some((contents) => contents.includes(literal)));
}

test('each literal that marks dev code occurs in dev/', () => {
  assert.deepEqual(findDevLiterals(readFilesUnder('dev', /\.js$/)), DEV_LITERALS);
});

for (const platform of ['web', 'ios', 'android']) {
  test(`the ${platform} bundle holds the production entry`, () => {
    const bundles = readFilesUnder(`dist/app/_expo/static/js/${platform}`, /\.(js|hbc)$/);

    assert.ok(bundles.some((bundle) => bundle.includes(PRODUCTION_LITERAL)));
  });
}

test('no exported bundle holds a literal from dev/', () => {
  assert.deepEqual(findDevLiterals(readFilesUnder('dist/app', /\.(js|hbc|html|json)$/)), []);
});
