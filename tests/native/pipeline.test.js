// The Pipeline and opportunity screens on a phone and a tablet.

import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { buildOpportunity } from '../../dev/seed/opportunityBuilder';
import { buildProposal } from '../../dev/seed/proposalBuilder';
import { buildUser } from '../../dev/seed/userBuilder';
import { addCalendarDays, getToday } from '../../lib/dates';
import { TABLET_VIEWPORT } from '../support/viewports';
import { createDocument, createVersion } from '../unit/support/sampleDocuments';
import { renderApp } from './renderApp';
import { findButton, pressButton } from './support/buttons';
import { readServerDocument, writeServerDocument } from './support/fakeFirestore';

const { user } = buildUser();
const { opportunity, documents } = buildOpportunity(user);
const opportunityPath = `opportunities/${opportunity.id}`;

const DAY_MS = 24 * 60 * 60 * 1000;

/** Renders 45 opportunities, a day apart, of which the oldest is Zoë's. */
async function renderLongPipeline() {
  const buildFields = (index) => ({
    clientName: index === 44 ? 'Zoë Sample' : `Client ${index}`,
    createdAt: Date.now() - index * DAY_MS,
  });
  const buildDocuments = (index) => buildOpportunity(user, buildFields(index)).documents;
  await renderApp({
    user,
    documents: Object.assign({}, ...[...Array(45).keys()].map(buildDocuments)),
  });
  await screen.findByText('Client 0');
}

test('a row opens its opportunity, whose phone number starts a call', async () => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  await renderApp({ user, documents });

  fireEvent.press(await screen.findByText('Jordan Sample'));
  fireEvent.press(await screen.findByRole('link', { name: 'Call (503) 555-0199' }));

  expect(openUrl).toHaveBeenCalledWith('tel:5035550199');
});

test.each([
  ['1 job assigned to you', { assigneeIds: [user.userId] }],
  ['1 job offered by you', { referrerId: user.userId }],
])('an empty Mine tab links to %s', async (linkTitle, fields) => {
  const otherUsersJob = buildOpportunity(buildUser().user, fields);
  await renderApp({ user, documents: otherUsersJob.documents });

  fireEvent.press(await screen.findByText(linkTitle));

  expect(await screen.findByText('Jordan Sample')).toBeOnTheScreen();
});

test.each([
  ['landscape', TABLET_VIEWPORT],
  ['portrait', { width: 768, height: 1024 }],
])('a tablet in %s shows the opportunity beside the list', async (_orientation, viewport) => {
  await renderApp({ user, documents, viewport });

  fireEvent.press(await screen.findByText('Jordan Sample'));

  expect(await screen.findByRole('button', { name: 'Mark won' })).toBeOnTheScreen();
  expect(screen.getByRole('checkbox', { name: 'New: 1' })).toBeOnTheScreen();
});

test('a phone in landscape shows the list alone', async () => {
  await renderApp({ user, documents, viewport: { width: 932, height: 430 } });

  await screen.findByText('Jordan Sample');

  expect(screen.queryByText('Nothing selected')).not.toBeOnTheScreen();
});

test('saving a new opportunity can start its proposal', async () => {
  await renderApp({ path: '/opportunities/new' });

  fireEvent.changeText(screen.getByLabelText('Client name'), 'Robin Sample');
  fireEvent.press(screen.getByRole('checkbox', { name: 'Kitchen' }));
  fireEvent.press(screen.getByRole('button', { name: 'Save and start proposal' }));

  expect(await screen.findByRole('button', { name: /Pricing/ })).toBeOnTheScreen();
});

test('an edit reaches the server', async () => {
  await renderApp({ user, documents, path: `/${opportunityPath}/edit` });

  fireEvent.changeText(await screen.findByLabelText('Client name'), 'Robin Sample');
  fireEvent.press(screen.getByRole('button', { name: 'Save' }));

  await waitFor(() => expect(readServerDocument(opportunityPath).clientName).toBe('Robin Sample'));
});

test('a client name is required', async () => {
  await renderApp({ path: '/opportunities/new' });

  await pressButton('Save');

  expect(await screen.findByText('Client name is required.')).toBeOnTheScreen();
});

test('search finds the oldest client', async () => {
  await renderLongPipeline();

  fireEvent.changeText(screen.getByLabelText('Search by client or address'), 'sam zoe');

  expect(await screen.findByText('Zoë Sample')).toBeOnTheScreen();
  expect(screen.queryAllByText(/^Client \d+$/)).toHaveLength(0);
});

test('a sent job that was marked lost is reopened as sent', async () => {
  const sentJob = buildOpportunity(user, { stage: 'sent', firstSentAt: Date.now() });
  const path = `opportunities/${sentJob.opportunity.id}`;
  await renderApp({ user, documents: sentJob.documents, path: `/${path}` });
  await pressButton('Mark lost');
  await waitFor(() => expect(readServerDocument(path).stage).toBe('lost'));

  await pressButton('Reopen');

  await waitFor(() => expect(readServerDocument(path).stage).toBe('sent'));
});

test('a proposal that is about to expire has a follow-up that opens its version', async () => {
  const validUntil = addCalendarDays(getToday(), 3);
  const sentFields = { version: 1, status: 'sent', sentAt: Date.now() };
  const job = buildProposal(user, { ...sentFields, sentValidUntil: validUntil });
  const version = { ...createVersion(createDocument()), ...sentFields, validUntil };
  const versionPath = `proposals/${job.proposal.id}/versions/1`;
  await renderApp({ user, documents: { ...job.documents, [versionPath]: version } });
  const followUp = await findButton(/Expires in/);
  expect(followUp).toHaveTextContent(/Jordan Sample/);

  fireEvent.press(followUp);

  expect(await screen.findByRole('heading', { name: 'Version 1' })).toBeOnTheScreen();
});

test('the status screen shows a referrer who has the job', async () => {
  const referred = buildOpportunity(buildUser().user, {
    referrerId: user.userId,
    ownerName: 'Alex Sample',
  });
  const path = `/opportunities/${referred.opportunity.id}/status`;

  await renderApp({ user, documents: referred.documents, path });

  expect(await screen.findByText(/Alex Sample has this job/)).toBeOnTheScreen();
});

test('the status screen of a withdrawn offer is titled Opportunity', async () => {
  const offer = buildOpportunity(user, { stage: 'offered', referrerId: user.userId });
  const offerPath = `opportunities/${offer.opportunity.id}`;
  await renderApp({ user, documents: offer.documents, path: `/${offerPath}/status` });
  await screen.findByText('Withdraw offer');

  await act(async () => writeServerDocument(offerPath, { stage: 'new', referrerId: null }));

  expect(await screen.findByRole('heading', { name: 'Opportunity' })).toBeOnTheScreen();
});

test('an offer without a contractor asks for their address', async () => {
  await renderApp({ path: '/pipeline?tab=offered' });
  await pressButton('Offer an opportunity');
  fireEvent.changeText(await screen.findByLabelText('Client name'), 'Robin Sample');

  await pressButton('Send offer');

  expect(await screen.findByText(/Enter the e-mail address of the contractor/)).toBeOnTheScreen();
});
