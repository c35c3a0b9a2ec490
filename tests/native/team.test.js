// The team's screens on a phone: assigning, answering an assignment, revocation and the Team tab.

import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';

import { buildProposal } from '../../dev/seed/proposalBuilder';
import { buildUser } from '../../dev/seed/userBuilder';
import { renderApp, setConnection } from './renderApp';
import { pressButton } from './support/buttons';
import { writeServerDocument } from './support/fakeFirestore';

const SCOPE_PATTERN = /semi-custom, painted finish/;

const { user: owner } = buildUser({ name: 'Dana Sample' });
const { user: assignee } = buildUser({ name: 'Tom Sample' });
const { proposal, documents } = buildProposal(owner);
const assignmentPath = `proposals/${proposal.id}/assignments/${assignee.userId}`;

const ASSIGNMENT = {
  ownerName: owner.name,
  companyName: 'Sample Remodeling',
  assigneeId: assignee.userId,
  assigneeName: assignee.name,
  purpose: 'bid',
  perms: ['scope'],
  status: 'accepted',
  dueAt: '2099-03-14',
  sectionIds: [proposal.sectionIds[1]],
  thread: assignee.userId,
  bid: null,
  assignedAt: 1,
};

async function readStorageText() {
  return JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));
}

async function renderBids(plan) {
  const updateAssignment = jest.fn(() => ({}));
  const path = `/proposals/${proposal.id}/bids`;
  await renderApp({ path, user: { ...owner, plan }, documents, callables: { updateAssignment } });
  return updateAssignment;
}

async function renderAssignment(overrides) {
  const updateAssignment = jest.fn(() => ({}));
  await renderApp({
    path: `/proposals/${proposal.id}/assigned`,
    user: assignee,
    documents: { ...documents, [assignmentPath]: { ...ASSIGNMENT, ...overrides } },
    callables: { updateAssignment },
  });
  await screen.findByText(SCOPE_PATTERN);
  return updateAssignment;
}

async function submitBidOffline(amountText) {
  await setConnection(false);
  await pressButton('Submit bid');
  fireEvent.changeText(screen.getByLabelText('Amount'), amountText);
  await pressButton('Submit');
  await screen.findAllByText('Waiting for connection');
}

function waitForRequest(callable, expectedInput) {
  return waitFor(() => expect(callable.mock.lastCall?.[0]).toMatchObject(expectedInput));
}

test('the Assign sheet sends several addresses and the chosen section', async () => {
  const updateAssignment = await renderBids('pro');
  await pressButton('Assign');

  fireEvent.changeText(
    await screen.findByLabelText('Member e-mail'),
    'A@example.com b@example.com',
  );
  fireEvent.press(screen.getByRole('checkbox', { name: 'Cabinets' }));
  await pressButton('Send invitation');

  await waitForRequest(updateAssignment, {
    emails: ['a@example.com', 'b@example.com'],
    perms: ['scope', 'photos', 'files'],
    sectionIds: [proposal.sectionIds[1]],
  });
});

test('the Assign sheet warns before a new purpose deletes a bid', async () => {
  await renderBids('pro');
  const bid = { amount: '4200.00', sectionIds: [], submittedAt: 0 };
  const assignment = { ...ASSIGNMENT, assigneeEmail: assignee.email, status: 'submitted', bid };
  await act(async () => writeServerDocument(assignmentPath, assignment));
  await pressButton('Assign');

  fireEvent.changeText(await screen.findByLabelText('Member e-mail'), assignee.email);
  fireEvent.press(screen.getByRole('radio', { name: 'Consult' }));

  expect(await screen.findByText('Tom Sample has submitted a bid')).toBeOnTheScreen();
});

test('Assign opens the upsell on the free plan', async () => {
  await renderBids('free');

  await pressButton('Assign');

  expect(await screen.findByText('Assigning a proposal is part of Pro.')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Member e-mail')).toBeNull();
});

test('an opportunity with assignments has one Assign button', async () => {
  const path = `/opportunities/${proposal.opportunityId}`;
  await renderApp({ path, user: owner, documents: { ...documents, [assignmentPath]: ASSIGNMENT } });

  await screen.findByText('Assignments');

  expect(screen.getAllByRole('button', { name: /^Assign/ })).toHaveLength(1);
});

test('Assigned to me has a badge until a new assignment is accepted', async () => {
  await renderApp({ user: assignee, documents });
  const tab = await screen.findByRole('tab', { name: /Assigned to me/ });

  await act(async () => {
    const access = { assigneeIds: [assignee.userId] };
    writeServerDocument(assignmentPath, { ...ASSIGNMENT, status: 'invited' });
    writeServerDocument(`proposals/${proposal.id}`, access);
    writeServerDocument(`opportunities/${proposal.opportunityId}`, access);
  });
  expect(await within(tab).findByText('1')).toBeOnTheScreen();

  await act(async () => writeServerDocument(assignmentPath, { status: 'accepted' }));
  await waitFor(() => expect(within(tab).queryByText('1')).toBeNull());
});

test('a row of Assigned to me shows its purpose and due date, and opens the assignment', async () => {
  const addAssignee = (path) => ({
    [path]: { ...documents[path], assigneeIds: [assignee.userId] },
  });
  await renderApp({
    user: assignee,
    documents: {
      ...documents,
      ...addAssignee(`proposals/${proposal.id}`),
      ...addAssignee(`opportunities/${proposal.opportunityId}`),
      [assignmentPath]: ASSIGNMENT,
    },
  });
  fireEvent.press(await screen.findByRole('tab', { name: /Assigned to me/ }));

  await pressButton(/Bid · Due Mar 14, 2099/);

  expect(await screen.findByText(SCOPE_PATTERN)).toBeOnTheScreen();
});

test('an assignee sees the due date and their own sections, without prices', async () => {
  await renderAssignment();

  expect(screen.getByText('March 14, 2099')).toBeOnTheScreen();
  expect(screen.queryByText(/Kitchen demolition|25,000/)).toBeNull();
});

test('a bid made without signal waits, and is sent on reconnecting', async () => {
  const updateAssignment = await renderAssignment();
  await submitBidOffline('4,200');
  expect(updateAssignment).not.toHaveBeenCalled();

  await setConnection(true);

  await waitForRequest(updateAssignment, { action: 'submit', bid: { amount: '4200.00' } });
});

test('canceling a waiting bid can be undone', async () => {
  await renderAssignment();
  await submitBidOffline('4,200');
  await pressButton('Cancel');

  await pressButton('Undo');

  expect(await screen.findByText('$4,200.00')).toBeOnTheScreen();
});

test('a take-off names the line whose quantity is not a number', async () => {
  await renderAssignment({ purpose: 'takeoff' });
  await pressButton('Submit take-off');

  fireEvent.changeText(screen.getByLabelText(/Quantity of Kitchen cabinets/), 'lots');
  await pressButton('Submit');

  expect(await screen.findByText(/Check the quantity of Kitchen cabinets/)).toBeOnTheScreen();
});

test('a line that the owner deletes leaves the assignee’s screen and storage', async () => {
  await renderAssignment();
  await waitFor(async () => expect(await readStorageText()).toMatch(SCOPE_PATTERN));
  const linePath = Object.keys(documents).find((path) => SCOPE_PATTERN.test(documents[path].text));

  await act(async () => writeServerDocument(linePath, { deleted: true }));

  expect(screen.queryByText(SCOPE_PATTERN)).toBeNull();
  await waitFor(async () => expect(await readStorageText()).not.toMatch(SCOPE_PATTERN));
});

test('a revocation clears the screen and the phone’s storage', async () => {
  await renderAssignment();
  await waitFor(async () => expect(await readStorageText()).toMatch(SCOPE_PATTERN));

  await act(async () => writeServerDocument(assignmentPath, { status: 'revoked' }));

  expect(screen.queryByText(SCOPE_PATTERN)).toBeNull();
  await waitFor(async () => expect(await readStorageText()).not.toMatch(SCOPE_PATTERN));
});

test.each([
  [true, 1],
  [false, 0],
])('with isVerified %s, invites are claimed %i times', async (isVerified, expectedCallCount) => {
  const claimInvites = jest.fn(() => ({}));
  await renderApp({ path: '/team', user: { isVerified }, callables: { claimInvites } });

  await screen.findByText('It’s just you so far');

  expect(claimInvites).toHaveBeenCalledTimes(expectedCallCount);
});

test('the Team tab counts an unanswered invitation', async () => {
  const invitationPath = `users/${assignee.userId}/invitations/sample-company`;

  await renderApp({
    user: assignee,
    documents: { [invitationPath]: { companyName: 'Sample Builders' } },
  });

  const tab = await screen.findByRole('tab', { name: /^Team/ });
  expect(await within(tab).findByText('1')).toBeOnTheScreen();
});

test('Invite on the free plan opens its dialog after an upgrade', async () => {
  const redeemReceipt = () => writeServerDocument(`companies/${owner.companyId}`, { plan: 'pro' });
  await renderApp({ path: '/team', user: owner, callables: { redeemReceipt } });
  await pressButton('Invite a teammate');

  await pressButton('Upgrade to Pro');

  expect(await screen.findByRole('button', { name: 'Send invitation' })).toBeOnTheScreen();
});
