// Thread membership, unread counts and the text of a message's push.

import assert from 'node:assert/strict';
import { test } from 'node:test';

import {
  buildMessagePush,
  countUnreadMessages,
  describeReaders,
  getAssigneeThread,
  listOwnerThreads,
  predictAssignments,
} from '../../lib/threads.js';

const ESTIMATOR = { assigneeId: 'eve', assigneeName: 'Eve', thread: 'team', status: 'accepted' };
const ARCHITECT = { assigneeId: 'ari', assigneeName: 'Ari', thread: 'team', status: 'invited' };
const BIDDER = { assigneeId: 'bo', assigneeName: 'Bo', thread: 'bo', status: 'submitted' };

const describeOwnerThreads = (assignments) => listOwnerThreads(assignments).map(describeReaders);

function buildPushBody(fields) {
  const message = { authorName: 'Eve', thread: 'team', attachment: null, ...fields };
  return buildMessagePush({ message, proposal: { id: 'p1', title: 'Kitchen' } }).body;
}

test('the owner has the team thread first, then a private thread for each bidder', () => {
  assert.deepEqual(describeOwnerThreads([BIDDER, ESTIMATOR, ARCHITECT]), [
    'Eve and Ari can read this. Bidders can’t.',
    'Only you and Bo can read this.',
  ]);
});

test('there is no team thread when everyone assigned is bidding', () => {
  assert.deepEqual(
    listOwnerThreads([BIDDER]).map(({ id }) => id),
    ['bo'],
  );
});

test('a revoked assignee is no longer a reader', () => {
  const [thread] = listOwnerThreads([ESTIMATOR, { ...ARCHITECT, status: 'revoked' }]);
  assert.deepEqual(thread.readerNames, ['Eve']);
});

test('an invitee without an account is named as a reader of the team thread', () => {
  const [thread] = listOwnerThreads([{ ...ESTIMATOR, assigneeId: null }]);
  assert.deepEqual(thread.readerNames, ['Eve']);
});

test('a queued assignment opens the team thread', () => {
  const assignments = predictAssignments({ emails: ['eve@example.com'], purpose: 'estimate' });
  assert.deepEqual(describeOwnerThreads(assignments), [
    'eve@example.com can read this. Bidders can’t.',
  ]);
});

test('a bidder without an account has no thread yet', () => {
  assert.deepEqual(listOwnerThreads([{ ...BIDDER, assigneeId: null }]), []);
});

test('a bidder is told that only the owner reads their thread', () => {
  const thread = getAssigneeThread({ ...BIDDER, ownerName: 'Dana' });
  assert.equal(describeReaders(thread), 'Only you and Dana can read this.');
});

test('only messages newer than the read marker are unread', () => {
  const messages = [1, 2, 3].map((createdAt) => ({ authorId: 'eve', thread: 'team', createdAt }));
  assert.equal(countUnreadMessages({ messages, readMarkers: { team: 2 }, userId: 'dana' }), 1);
});

test('the user’s own messages are never unread', () => {
  const messages = [{ authorId: 'dana', thread: 'team', createdAt: 1 }];
  assert.equal(countUnreadMessages({ messages, readMarkers: {}, userId: 'dana' }), 0);
});

test('a push truncates a long message between characters', () => {
  assert.equal(buildPushBody({ body: '🔨'.repeat(200) }), `${'🔨'.repeat(160)}…`);
});

test('a push names the attachment of a message without text', () => {
  assert.equal(buildPushBody({ body: '', attachment: { name: 'Plan.pdf' } }), 'Sent Plan.pdf');
});
