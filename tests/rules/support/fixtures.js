// The documents that the rules tests run against: one job, with a user in every role around it.

const ALL_PERMS = ['scope', 'photos', 'files', 'pricing'];
const PAST_INSTANT = new Date('2026-01-01T00:00:00Z');

// Each user's id is the name of their role.
const ASSIGNMENTS = {
  scopeAssignee: { perms: ['scope'], status: 'invited', thread: 'team' },
  photosAssignee: { perms: ['photos'], status: 'accepted', thread: 'team' },
  filesAssignee: { perms: ['files'], status: 'accepted', thread: 'team' },
  pricingAssignee: { perms: ['pricing'], status: 'submitted', thread: 'team' },
  bidder: { perms: [], status: 'submitted', thread: 'bidder' },
  rival: { perms: ALL_PERMS, status: 'accepted', thread: 'rival' },
  revoked: { perms: ALL_PERMS, status: 'revoked', thread: 'team' },
};

export const MEMBERS = ['owner', 'admin', 'teammate'];
export const LIVE_ASSIGNEES = Object.keys(ASSIGNMENTS).filter((role) => role !== 'revoked');
const OUTSIDERS = ['referrer', 'offeredTo', ...LIVE_ASSIGNEES, 'revoked', 'unverified', 'stranger'];
export const ROLES = [...MEMBERS, ...OUTSIDERS, 'signedOut'];

export const SYNC_FIELDS = { deleted: false, stamps: {}, formatVersion: 1 };
export const FILE = {
  id: 'file',
  storageKey: 'key',
  name: 'kitchen.jpg',
  mimeType: 'image/jpeg',
  sizeBytes: 1000,
};

const LIBRARY_FIELDS = { ownerId: 'owner', companyId: 'acme', updatedAt: PAST_INSTANT };
const PRODUCT = { ...LIBRARY_FIELDS, name: 'Faucet', sku: 'F-1', unit: 'EA', unitPrice: '99.50' };
const ATTACHMENT = { file: FILE, uploadedBy: 'owner', createdAt: PAST_INSTANT };
const CONTACT = { clientEmail: 'dana@example.com', clientPhone: '555-0100', notes: 'Side gate' };
const MESSAGE = { authorId: 'owner', authorName: 'Olive Sample', body: 'Hello', attachment: null };

/** For each path, the fields that a client would send to create the document. */
export const CLIENT_FIELDS = {
  'users/owner': { name: 'Olive Sample' },
  'users/owner/state/recentLines': { value: [] },
  'users/owner/invitations/other': { companyName: 'Other Builders' },
  'companies/acme': { name: 'Sample Remodeling', taxRatePct: '8' },
  'companies/acme/members/teammate': { admin: false },
  'companies/acme/usage/2027-01': { sendCount: 3 },
  'products/private': PRODUCT,
  'products/shared': PRODUCT,
  'tradeModules/item': { ...LIBRARY_FIELDS, name: 'Solar', items: [] },
  'presets/item': { ...LIBRARY_FIELDS, name: 'Galley', projectType: 'kitchen', sections: [] },
  'keywordRules/item': { ...LIBRARY_FIELDS, keyword: 'tile', kind: 'note', text: 'Grout varies' },
  'standardInfo/item': { ...LIBRARY_FIELDS, title: 'Hours', body: '8 to 5', enabled: true },
  'customPages/item': { ...LIBRARY_FIELDS, kind: 'intro', title: 'Hello', body: '', file: null },
  'opportunities/job': {
    ownerId: 'owner',
    ownerCompanyId: 'acme',
    createdBy: 'owner',
    clientName: 'Dana Sample',
    stage: 'new',
    createdAt: PAST_INSTANT,
  },
  'opportunities/job/private/details': CONTACT,
  'opportunities/job/private/offer': CONTACT,
  'opportunities/job/grants/photosAssignee': { perms: ['photos'] },
  'opportunities/job/attachments/photo': { ...ATTACHMENT, kind: 'photo' },
  'opportunities/job/attachments/video': { ...ATTACHMENT, kind: 'video' },
  'opportunities/job/attachments/plan': { ...ATTACHMENT, kind: 'plan' },
  'opportunities/job/attachments/design': { ...ATTACHMENT, kind: 'design' },
  'opportunities/job/attachments/other': { ...ATTACHMENT, kind: 'other' },
  'proposals/draft': {
    ownerId: 'owner',
    companyId: 'acme',
    opportunityId: 'job',
    title: 'Kitchen',
    pricingMethod: 'lump_sum',
    createdAt: PAST_INSTANT,
  },
  'proposals/draft/groups/group': { name: 'Kitchen', projectType: 'kitchen', sort: 1, room: null },
  'proposals/draft/sections/section': { groupId: 'group', name: 'Plumbing', sort: 1 },
  'proposals/draft/lines/line': { sectionId: 'section', quantity: '2', text: 'Sink', sort: 1 },
  'proposals/draft/clauses/rule': { kind: 'exclusion', text: 'No sealing', removed: false },
  'proposals/draft/prices/proposal': { lumpSum: '1000.00', taxRatePct: null, payments: [] },
  'proposals/draft/prices/section': { kind: 'section', amount: '500.00', isTyped: true },
  'proposals/draft/costs/line': { kind: 'line', unitPrice: '20.00', amount: null },
  'proposals/draft/versions/1': { version: 1, status: 'sent', pdfKey: 'key' },
  'proposals/draft/assignments/bidder': { bid: { amount: '900.00' } },
  'proposals/draft/assignments/revoked': { bid: null },
  'proposals/draft/messages/team': { ...MESSAGE, thread: 'team' },
  'proposals/draft/messages/private': { ...MESSAGE, thread: 'bidder' },
  'invites/invite': { ownerId: 'owner', email: 'unverified@example.com' },
  'sends/send': { ownerId: 'owner' },
  'links/link': { ownerId: 'owner' },
  'receipts/receipt': { companyId: 'acme' },
  'users/owner/rateLimits/mail': { count: 30 },
  'proposals/draft/signedCopies/1': { version: 1 },
  'unlisted/document': { ownerId: 'owner' },
};

const mapRoles = (roles, createEntry) => Object.fromEntries(roles.map(createEntry));

const SERVER_FIELDS = {
  ...mapRoles(MEMBERS, (role) => [`users/${role}`, { companyId: 'acme' }]),
  ...mapRoles(MEMBERS, (role) => [
    `companies/acme/members/${role}`,
    { admin: role !== 'teammate' },
  ]),
  // Everyone else administers a Pro company of their own, which must give them nothing here.
  ...mapRoles(OUTSIDERS, (role) => [`users/${role}`, { companyId: role }]),
  ...mapRoles(OUTSIDERS, (role) => [`companies/${role}`, { ownerId: role, plan: 'pro' }]),
  ...mapRoles(OUTSIDERS, (role) => [`companies/${role}/members/${role}`, { admin: true }]),
  ...mapRoles(Object.keys(ASSIGNMENTS), (role) => [
    `proposals/draft/assignments/${role}`,
    { assigneeId: role, ...ASSIGNMENTS[role] },
  ]),
  ...mapRoles(LIVE_ASSIGNEES, (role) => [
    `opportunities/job/grants/${role}`,
    { perms: ASSIGNMENTS[role].perms },
  ]),
  'companies/acme': { ownerId: 'owner', plan: 'pro', planExpiresAt: null, timeZone: 'UTC' },
  'products/shared': { shared: true },
  'opportunities/job': {
    referrerId: 'referrer',
    offeredTo: 'offeredTo',
    assigneeIds: LIVE_ASSIGNEES,
  },
  'proposals/draft': { assigneeIds: LIVE_ASSIGNEES },
};

export const STORED_PATHS = Object.keys({ ...CLIENT_FIELDS, ...SERVER_FIELDS });

export function buildStoredDocument(path) {
  return { ...SYNC_FIELDS, ...CLIENT_FIELDS[path], ...SERVER_FIELDS[path] };
}
