// Line text, and the quantities that follow a room's measurements.

import assert from 'node:assert/strict';
import { test } from 'node:test';

import { setLineQuantity } from '../../lib/scope/edits.js';
import { buildOptionFields, composeLineText } from '../../lib/scope/lineText.js';
import { computeMeasuredQuantity, measureRoom } from '../../lib/scope/room.js';
import { createScope, editScope, ROOM, updateDocument } from './support/scopeFixtures.js';

const BACKSPLASH = { itemLabel: 'Tile and Stone', optionLabel: 'backsplash', unit: 'SF' };
const FLOOR_LINE = { id: 'floor', itemLabel: 'Oak floor', unit: 'SF', measure: 'floor' };

const setRoom = (scope, room) => updateDocument(scope, 'groups', scope.groups[0].id, { room });

for (const [line, expected] of [
  [BACKSPLASH, 'Tile and Stone – backsplash'],
  [{ ...BACKSPLASH, quantity: '1200.50' }, 'Tile and Stone – backsplash, 1,200.5 SF'],
  [{ ...BACKSPLASH, quantity: '0' }, 'Tile and Stone – backsplash, 0 SF'],
  [
    { ...BACKSPLASH, quantity: '30', productName: 'Zellige', freeText: ' to the ceiling ' },
    'Tile and Stone – backsplash, 30 SF, Zellige; to the ceiling',
  ],
  [{ freeText: '36" top <owner>', quantity: '2', unit: 'EA' }, '36" top <owner>, 2 EA'],
]) {
  test(`composes "${expected}"`, () => assert.equal(composeLineText(line), expected));
}

test('a room gives its areas and perimeter, with openings taken from the walls', () => {
  const openings = [{ kind: 'door', widthFt: 3, heightFt: 7, count: 2 }];
  assert.deepEqual(measureRoom({ ...ROOM, openings }), {
    floor: 120,
    ceiling: 120,
    walls: 310,
    wallsAndCeiling: 430,
    perimeter: 44,
  });
});

test('a room without a height has no wall area', () => {
  assert.equal(measureRoom({ ...ROOM, heightFt: null }).wallsAndCeiling, null);
});

test('openings never make the wall area negative', () => {
  const openings = [{ kind: 'window', widthFt: 100, heightFt: 100, count: 1 }];
  assert.equal(measureRoom({ ...ROOM, openings }).walls, 0);
});

for (const [description, line, expected] of [
  ['adds waste to a cut material', { measure: 'floor', unit: 'SF', hasWaste: true }, '132'],
  ['rounds square yards up', { measure: 'floor', unit: 'SY' }, '14'],
  ['gives the perimeter in linear feet', { measure: 'perimeter', unit: 'LF' }, '44'],
  ['is blank for a unit that the measure does not fit', { measure: 'floor', unit: 'EA' }, null],
]) {
  test(`a measured quantity ${description}`, () => {
    assert.equal(computeMeasuredQuantity(line, ROOM), expected);
  });
}

test('binary rounding error does not round a quantity up', () => {
  const line = { ...FLOOR_LINE, hasWaste: true };
  assert.equal(computeMeasuredQuantity(line, { ...ROOM, lengthFt: 10 }), '110');
});

test("an option can opt out of its item's measure", () => {
  const item = { id: 'item', label: 'Item', measure: 'floor', waste: true };
  const option = { id: 'patch', label: 'patch', unit: 'SF', measure: null };
  assert.equal(buildOptionFields(item, option).measure, null);
});

test('a measured line follows changes to the room', () => {
  const scope = setRoom(setRoom(createScope([FLOOR_LINE]), ROOM), { ...ROOM, lengthFt: 15 });
  assert.equal(scope.lines[0].text, 'Oak floor, 150 SF');
});

test('clearing the room blanks a measured quantity', () => {
  assert.equal(setRoom(setRoom(createScope([FLOOR_LINE]), ROOM), null).lines[0].text, 'Oak floor');
});

test('a typed quantity is never overwritten', () => {
  const scope = editScope(createScope([FLOOR_LINE]), setLineQuantity('floor', '99'));
  assert.equal(setRoom(scope, ROOM).lines[0].quantity, '99');
});

test('clearing a typed quantity returns the line to the room', () => {
  const scope = setRoom(createScope([{ ...FLOOR_LINE, quantity: '99' }]), ROOM);
  assert.equal(editScope(scope, setLineQuantity('floor', null)).lines[0].quantity, '120');
});
