// Street addresses as they are typed or pasted.

import assert from 'node:assert/strict';
import { test } from 'node:test';

import * as v from 'valibot';

import { MAX_NAME_LENGTH } from '../../lib/limits.js';
import { createStreetAddressSchema } from '../../lib/schemas/fields.js';

const ADDRESS_SCHEMA = createStreetAddressSchema('Address');

for (const text of [
  '12 Sample Lane\nPortland, OR',
  '12 Sample Lane,\r\nPortland, OR',
  '\n12 Sample Lane \n\n Portland, OR\n',
  '12 Sample Lane, Portland, OR',
]) {
  test(`the address ${JSON.stringify(text)} is saved as one line`, () => {
    assert.equal(v.parse(ADDRESS_SCHEMA, text), '12 Sample Lane, Portland, OR');
  });
}

test('an address that exceeds the length limit once joined is invalid', () => {
  const text = '1\n'.padEnd(MAX_NAME_LENGTH, 'x');

  assert.equal(v.safeParse(ADDRESS_SCHEMA, text).success, false);
});
