// Client search, follow-ups, stages and contact links.

import assert from 'node:assert/strict';
import { describe, test } from 'node:test';

import { formatRecentInstant } from '../../lib/dates.js';
import {
  buildSearchTokens,
  matchesSearchTokens,
  parseSearchTokens,
} from '../../lib/pipeline/clientSearch.js';
import { buildMailUrl, buildPhoneUrl } from '../../lib/pipeline/contactUrls.js';
import { listFollowUps } from '../../lib/pipeline/followUps.js';
import { buildStageChange, getReopenedStage, listVisibleStageChanges } from '../../lib/stages.js';
import { applyStampedWrite, stampFields } from '../../lib/stamps.js';

const TODAY = '2027-03-14';
const getNoon = (month, day, year = 2027) => new Date(year, month - 1, day, 12).getTime();

describe('client search', () => {
  const searchTokens = buildSearchTokens({
    clientName: 'Siobhán O’Sample-Mẫu 示例',
    address: '4120 Rhododendronstrasse, Apt. 2',
  });
  const isMatch = (text) => matchesSearchTokens({ searchTokens }, parseSearchTokens(text));

  for (const text of [
    'sio',
    ' SIOBHAN ',
    "o'sample",
    'osam',
    'sample',
    'mau sio',
    '示',
    '4120',
    'rhododendronstrasse',
  ]) {
    test(`finds the client by "${text}"`, () => assert.equal(isMatch(text), true));
  }

  test('needs every word to match', () => assert.equal(isMatch('siobhan example'), false));
});

describe('follow-ups', () => {
  const sent = { id: 'sent', status: 'sent', sentAt: getNoon(3, 13) };
  const cases = [
    ['sent yesterday', sent, undefined],
    ['sent three days ago', { ...sent, sentAt: getNoon(3, 11) }, 'Sent 3 days ago, not answered'],
    [
      'viewed',
      { ...sent, sentAt: getNoon(3, 4), viewedAt: getNoon(3, 5) },
      'Sent 10 days ago, viewed but not answered',
    ],
    ['accepted', { ...sent, status: 'accepted', sentAt: getNoon(3, 1) }, undefined],
    ['valid until today', { ...sent, sentValidUntil: TODAY }, 'Expires today'],
    ['valid for five days', { ...sent, sentValidUntil: '2027-03-19' }, 'Expires in 5 days'],
    ['valid for six days', { ...sent, sentValidUntil: '2027-03-20' }, undefined],
    ['with a bid due today', { id: 'draft', nextBidDueAt: TODAY }, undefined],
    [
      'with a bid due yesterday',
      { id: 'draft', nextBidDueAt: '2027-03-13' },
      'A bid is 1 day overdue',
    ],
  ];

  for (const [description, proposal, expectedReason] of cases) {
    test(`a proposal ${description}: ${expectedReason ?? 'none'}`, () => {
      assert.equal(listFollowUps([proposal], TODAY)[0]?.reason, expectedReason);
    });
  }

  test('a proposal is listed once, for its most urgent reason', () => {
    const proposal = { ...sent, sentAt: getNoon(3, 1), sentValidUntil: TODAY };

    const kinds = listFollowUps([proposal, proposal], TODAY).map(({ kind }) => kind);

    assert.deepEqual(kinds, ['expiring']);
  });
});

describe('stages', () => {
  const created = buildStageChange({}, 'new', 1000);

  const listVisibleStages = (stages) =>
    listVisibleStageChanges(stages.map((stage) => ({ stage }))).map(({ stage }) => stage);

  test('the visible history of an offered job starts at its first offer', () => {
    assert.deepEqual(listVisibleStages(['new', 'offered', 'declined', 'offered', 'new']), [
      'new',
      'offered',
      'declined',
      'offered',
    ]);
  });

  test('the visible history of a job that was never offered is complete', () => {
    assert.deepEqual(listVisibleStages(['new', 'sent']), ['sent', 'new']);
  });

  test('a job that was never sent reopens as it was', () => {
    assert.equal(getReopenedStage(buildStageChange(created, 'lost', 2000)), 'new');
  });

  test('a job that was sent reopens as sent', () => {
    assert.equal(getReopenedStage({ ...created, firstSentAt: 2000 }), 'sent');
  });

  test('a stage changed under a slow clock is still dated last', () => {
    assert.equal(buildStageChange(created, 'won', 5).stageHistory[1].changedAt, 1001);
  });

  test('a late stage change loses the stage but stays in the history', () => {
    const won = applyStampedWrite(null, stampFields(buildStageChange(created, 'won', 3000), 'b'));

    const merged = applyStampedWrite(
      won,
      stampFields(buildStageChange(created, 'lost', 2000), 'a'),
    );

    assert.equal(merged.stage, 'won');
    assert.deepEqual(
      merged.stageHistory.map(({ stage }) => stage),
      ['new', 'lost', 'won'],
    );
  });
});

for (const [phoneText, expectedUrl] of [
  ['(503) 555-0199', 'tel:5035550199'],
  ['+1 503.555.0199 ext. 12', 'tel:+15035550199'],
  ['Pat: 503-555-0199 / 503-555-0100', 'tel:5035550199'],
]) {
  test(`"${phoneText}" dials ${expectedUrl}`, () =>
    assert.equal(buildPhoneUrl(phoneText), expectedUrl));
}

test('an address cannot add mailto parameters', () => {
  assert.equal(buildMailUrl('a?cc=b@example.com'), 'mailto:a%3Fcc%3Db@example.com');
});

for (const [instant, expectedText] of [
  [getNoon(3, 14), '12:00 PM'],
  [getNoon(3, 13), 'Yesterday'],
  [getNoon(1, 2), 'Jan 2'],
  [getNoon(12, 31, 2026), 'Dec 31, 2026'],
]) {
  test(`a last update is shown as "${expectedText}"`, () => {
    assert.equal(formatRecentInstant(instant, TODAY), expectedText);
  });
}
