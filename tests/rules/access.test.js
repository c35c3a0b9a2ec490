// Who may get, list, create, update and delete at each path. Every role tries every request.

import assert from 'node:assert/strict';
import { test } from 'node:test';

import { CLIENT_FIELDS, LIVE_ASSIGNEES, MEMBERS, ROLES } from './support/fixtures.js';
import {
  deleteDocumentAs,
  deleteAsServer,
  filterAllowed,
  getDocumentAs,
  listDocumentsAs,
  listGroupAs,
  postMessageAs,
  setDocumentAs,
  updateDocumentAs,
} from './support/rulesHarness.js';

const NO_ROLES = [];
const OWNER = ['owner'];
const CARD_READERS = ['owner', 'admin', 'referrer', 'offeredTo', ...LIVE_ASSIGNEES];
// The rival bidder holds every permission.
const PHOTO_READERS = ['owner', 'offeredTo', 'photosAssignee', 'rival'];
const FILE_READERS = ['owner', 'offeredTo', 'filesAssignee', 'rival'];
const SCOPE_READERS = ['owner', 'scopeAssignee', 'rival'];
const PRICE_READERS = ['owner', 'pricingAssignee', 'rival'];
const TEAM_THREAD = [
  'owner',
  'scopeAssignee',
  'photosAssignee',
  'filesAssignee',
  'pricingAssignee',
];
const BIDDER_THREAD = ['owner', 'bidder'];
const LIBRARIES = ['tradeModules', 'presets', 'keywordRules', 'standardInfo', 'customPages'];

// [path, roles that may get it, roles that may update it, roles that may create it]
const DOCUMENT_ACCESS = [
  ['users/owner', OWNER, OWNER, NO_ROLES],
  ['users/owner/state/recentLines', OWNER, OWNER, OWNER],
  ['users/owner/invitations/other', OWNER, NO_ROLES, NO_ROLES],
  ['companies/acme', MEMBERS, OWNER, NO_ROLES],
  ['companies/acme/members/teammate', MEMBERS, NO_ROLES, NO_ROLES],
  ['companies/acme/usage/2027-01', MEMBERS, NO_ROLES, NO_ROLES],
  ['products/private', OWNER, OWNER, OWNER],
  ['products/shared', MEMBERS, OWNER, OWNER],
  ...LIBRARIES.map((library) => [`${library}/item`, MEMBERS, OWNER, OWNER]),
  ['opportunities/job', CARD_READERS, OWNER, OWNER],
  ['opportunities/job/private/details', OWNER, OWNER, OWNER],
  ['opportunities/job/private/offer', ['referrer', 'offeredTo'], NO_ROLES, NO_ROLES],
  ['opportunities/job/grants/photosAssignee', ['photosAssignee'], NO_ROLES, NO_ROLES],
  ['opportunities/job/attachments/photo', PHOTO_READERS, OWNER, OWNER],
  ['opportunities/job/attachments/video', PHOTO_READERS, OWNER, OWNER],
  ['opportunities/job/attachments/plan', FILE_READERS, OWNER, OWNER],
  ['opportunities/job/attachments/design', FILE_READERS, OWNER, OWNER],
  ['opportunities/job/attachments/other', FILE_READERS, OWNER, OWNER],
  ['proposals/draft', ['owner', ...LIVE_ASSIGNEES], OWNER, OWNER],
  ['proposals/draft/groups/group', SCOPE_READERS, OWNER, OWNER],
  ['proposals/draft/sections/section', SCOPE_READERS, OWNER, OWNER],
  ['proposals/draft/lines/line', SCOPE_READERS, OWNER, OWNER],
  ['proposals/draft/clauses/rule', SCOPE_READERS, OWNER, OWNER],
  ['proposals/draft/prices/proposal', PRICE_READERS, OWNER, OWNER],
  ['proposals/draft/prices/section', PRICE_READERS, OWNER, OWNER],
  ['proposals/draft/costs/line', OWNER, OWNER, OWNER],
  ['proposals/draft/versions/1', OWNER, NO_ROLES, NO_ROLES],
  ['proposals/draft/assignments/bidder', ['owner', 'bidder'], NO_ROLES, NO_ROLES],
  ['proposals/draft/assignments/revoked', ['owner', 'revoked'], NO_ROLES, NO_ROLES],
  ['invites/invite', NO_ROLES, NO_ROLES, NO_ROLES],
  ['sends/send', NO_ROLES, NO_ROLES, NO_ROLES],
  ['links/link', NO_ROLES, NO_ROLES, NO_ROLES],
  ['receipts/receipt', NO_ROLES, NO_ROLES, NO_ROLES],
  ['users/owner/rateLimits/mail', NO_ROLES, NO_ROLES, NO_ROLES],
  ['proposals/draft/signedCopies/1', NO_ROLES, NO_ROLES, NO_ROLES],
  ['unlisted/document', NO_ROLES, NO_ROLES, NO_ROLES],
];

// [path, thread, roles that may read and post in it]
const MESSAGE_ACCESS = [
  ['proposals/draft/messages/team', 'team', TEAM_THREAD],
  ['proposals/draft/messages/private', 'bidder', BIDDER_THREAD],
];

const BY_OWNER = ['ownerId', '==', 'owner'];
const BY_COMPANY = ['companyId', '==', 'acme'];
const BY_ASSIGNEE = ['assigneeIds', 'array-contains', 'bidder'];
const BY_PHOTO_KINDS = ['kind', 'in', ['photo', 'video']];
const BY_FILE_KINDS = ['kind', 'in', ['plan', 'design', 'other']];
const UNDELETED = ['deleted', '==', false];

// [collection path, roles that may run the query, ...filters]
const QUERY_ACCESS = [
  ['users', NO_ROLES],
  ['users', NO_ROLES, BY_COMPANY],
  ['users/owner/state', OWNER],
  ['users/owner/invitations', OWNER],
  ['companies', NO_ROLES],
  ['companies/acme/members', MEMBERS],
  ['companies/acme/usage', MEMBERS],
  ['products', NO_ROLES],
  ['products', OWNER, BY_OWNER],
  ['products', NO_ROLES, BY_COMPANY],
  ['products', NO_ROLES, ['shared', '==', true]],
  ['products', MEMBERS, BY_COMPANY, ['shared', '==', true]],
  ...LIBRARIES.flatMap((library) => [
    [library, NO_ROLES],
    [library, OWNER, BY_OWNER],
    [library, MEMBERS, BY_COMPANY],
  ]),
  ['opportunities', NO_ROLES],
  ['opportunities', OWNER, BY_OWNER],
  ['opportunities', ['owner', 'admin'], ['ownerCompanyId', '==', 'acme']],
  ['opportunities', ['referrer'], ['referrerId', '==', 'referrer']],
  ['opportunities', ['offeredTo'], ['offeredTo', '==', 'offeredTo']],
  ['opportunities', ['bidder'], BY_ASSIGNEE],
  ['opportunities/job/private', NO_ROLES],
  ['opportunities/job/grants', NO_ROLES],
  ['opportunities/job/attachments', OWNER],
  ['opportunities/job/attachments', OWNER, BY_PHOTO_KINDS],
  ['opportunities/job/attachments', ['owner', 'offeredTo'], UNDELETED],
  ['opportunities/job/attachments', PHOTO_READERS, BY_PHOTO_KINDS, UNDELETED],
  ['opportunities/job/attachments', FILE_READERS, BY_FILE_KINDS, UNDELETED],
  ['proposals', NO_ROLES],
  ['proposals', OWNER, BY_OWNER],
  ['proposals', NO_ROLES, BY_COMPANY],
  ['proposals', NO_ROLES, ['opportunityId', '==', 'job']],
  ['proposals', ['bidder'], BY_ASSIGNEE],
  ...['groups', 'sections', 'lines', 'clauses'].flatMap((collectionId) => [
    [`proposals/draft/${collectionId}`, OWNER],
    [`proposals/draft/${collectionId}`, SCOPE_READERS, UNDELETED],
  ]),
  ['proposals/draft/prices', OWNER],
  ['proposals/draft/prices', PRICE_READERS, UNDELETED],
  ['proposals/draft/costs', OWNER],
  ['proposals/draft/versions', OWNER],
  ['proposals/draft/assignments', OWNER],
  ['proposals/draft/messages', OWNER],
  ['proposals/draft/messages', TEAM_THREAD, ['thread', '==', 'team']],
  ['proposals/draft/messages', BIDDER_THREAD, ['thread', '==', 'bidder']],
  ['invites', NO_ROLES, ['email', '==', 'unverified@example.com']],
  ['sends', NO_ROLES, BY_OWNER],
  ['links', NO_ROLES, BY_OWNER],
  ['receipts', NO_ROLES, BY_COMPANY],
  ['users/owner/rateLimits', NO_ROLES],
  ['proposals/draft/signedCopies', NO_ROLES],
  ['unlisted', NO_ROLES, BY_OWNER],
];

const SENSITIVE_COLLECTION_IDS = ['assignments', 'costs', 'messages', 'prices', 'versions'];
const STAMP_UPDATE = { stamps: { deleted: '0m5000000-device' } };

const formatRoles = (roles) => roles.join(', ') || 'nobody';

function assertSameRoles(actualRoles, expectedRoles) {
  assert.deepEqual(actualRoles.toSorted(), expectedRoles.toSorted());
}

function testAccess(title, expectedRoles, sendRequest) {
  test(`${title}: ${formatRoles(expectedRoles)}`, async () => {
    assertSameRoles(await filterAllowed(ROLES, sendRequest), expectedRoles);
  });
}

function testCreateAccess(path, expectedRoles) {
  test(`create ${path}: ${formatRoles(expectedRoles)}`, async () => {
    await deleteAsServer(path);
    const createDocument = (role) => setDocumentAs(role, path, CLIENT_FIELDS[path]);
    const otherRoles = ROLES.filter((role) => role !== 'owner');

    // The owner goes last: once the document exists, the rules judge a set as an update.
    const allowedOthers = await filterAllowed(otherRoles, createDocument);
    const allowedOwner = await filterAllowed(OWNER, createDocument);

    assertSameRoles([...allowedOthers, ...allowedOwner], expectedRoles);
  });
}

test('the tables cover every fixture path', () => {
  const coveredPaths = [...DOCUMENT_ACCESS, ...MESSAGE_ACCESS].map(([path]) => path);
  assert.deepEqual(coveredPaths.toSorted(), Object.keys(CLIENT_FIELDS).toSorted());
});

for (const [path, readers, updaters, creators] of DOCUMENT_ACCESS) {
  testAccess(`get ${path}`, readers, (role) => getDocumentAs(role, path));
  testCreateAccess(path, creators);
  testAccess(`update ${path}`, updaters, (role) => updateDocumentAs(role, path, STAMP_UPDATE));
  testAccess(`delete ${path}`, NO_ROLES, (role) => deleteDocumentAs(role, path));
}

for (const [path, thread, participants] of MESSAGE_ACCESS) {
  testAccess(`get ${path}`, participants, (role) => getDocumentAs(role, path));
  testAccess(`create ${path}`, participants, (role) => postMessageAs(role, { thread }));
  testAccess(`update ${path}`, NO_ROLES, (role) => updateDocumentAs(role, path, STAMP_UPDATE));
  testAccess(`delete ${path}`, NO_ROLES, (role) => deleteDocumentAs(role, path));
}

for (const [path, readers, ...filters] of QUERY_ACCESS) {
  const conditions = filters.map((filter) => `where ${filter.join(' ')}`);
  const title = ['list', path, ...conditions].join(' ');
  testAccess(title, readers, (role) => listDocumentsAs(role, path, filters));
}

for (const collectionId of SENSITIVE_COLLECTION_IDS) {
  testAccess(`list the group ${collectionId}`, NO_ROLES, (role) => listGroupAs(role, collectionId));
}
