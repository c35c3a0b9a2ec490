// Every route of the route table renders from its link, on a phone and on a tablet.

import { act, screen, waitFor } from '@testing-library/react-native';

import { LoadingState } from '@components/common';
import {
  COMPLETE_PROFILE_ROUTE,
  DETAIL_ROUTES,
  EMAIL_LINK_ROUTE,
  SIGNED_OUT_ROUTES,
  TAB_ROUTES,
} from '@navigation/routeTable';

import { buildProposal } from '../../dev/seed/proposalBuilder';
import { buildUser } from '../../dev/seed/userBuilder';
import { PHONE_VIEWPORT, TABLET_VIEWPORT } from '../support/viewports';
import { createDocument, createVersion } from '../unit/support/sampleDocuments';
import { renderApp } from './renderApp';
import { setCurrentUser } from './support/fakeAuth';

jest.mock('@services/pdf', () => ({
  createPdf: async () => ({ bytes: new Uint8Array(1), skippedPages: [] }),
}));

const { user } = buildUser();
const { proposal, documents: proposalDocuments } = buildProposal(user, {
  version: 1,
  status: 'sent',
});

const DOCUMENTS = {
  ...proposalDocuments,
  [`proposals/${proposal.id}/versions/1`]: {
    ...createVersion(createDocument()),
    channel: 'email',
    recipient: 'dana@example.com',
    sentAt: Date.now(),
    validUntil: null,
    pdfKey: null,
  },
  [`proposals/${proposal.id}/assignments/${user.userId}`]: {
    ownerName: user.name,
    assigneeId: user.userId,
    assigneeName: user.name,
    assignedAt: Date.now(),
    purpose: 'estimate',
    perms: ['scope'],
    status: 'accepted',
    dueAt: null,
    sectionIds: [],
    thread: 'team',
    bid: null,
  },
};

const PATH_PARAMS = {
  opportunityId: proposal.opportunityId,
  proposalId: proposal.id,
  version: 1,
  tab: 'products',
  itemId: 'new',
};

const buildPath = (route) => `/${route.path.replace(/:(\w+)/g, (_, name) => PATH_PARAMS[name])}`;

async function expectLoadedScreen({ component }) {
  await waitFor(() => expect(screen.UNSAFE_queryAllByType(LoadingState).length).toBe(0));
  expect(screen.UNSAFE_queryAllByType(component).length).toBe(1);
  expect(screen.queryByText(/isn’t available$/)).not.toBeOnTheScreen();
}

describe.each([
  ['phone', PHONE_VIEWPORT],
  ['tablet', TABLET_VIEWPORT],
])('on a %s', (deviceName, viewport) => {
  test.each([...TAB_ROUTES, ...DETAIL_ROUTES])('$name renders', async (route) => {
    await renderApp({ path: buildPath(route), user, documents: DOCUMENTS, viewport });

    await expectLoadedScreen(route);
  });
});

test.each([...SIGNED_OUT_ROUTES, EMAIL_LINK_ROUTE])('$name renders signed out', async (route) => {
  await renderApp({ path: buildPath(route), user: null });

  await expectLoadedScreen(route);
});

test('CompleteProfile renders for a user without a profile', async () => {
  await renderApp({ user: null });

  await act(async () => setCurrentUser(user));

  await expectLoadedScreen(COMPLETE_PROFILE_ROUTE);
});
