// The Messages screen and notifications on a phone.

import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import * as Notifications from 'expo-notifications';
import { TEST_ID } from 'react-native-gifted-chat';

import { signOutUser } from '@modules/account';

import { buildMessages } from '../../dev/seed/messageBuilder';
import { buildProposal } from '../../dev/seed/proposalBuilder';
import { buildUser } from '../../dev/seed/userBuilder';
import { renderApp } from './renderApp';
import { pressButton } from './support/buttons';
import { firestoreModule, listServerDocuments, writeServerDocument } from './support/fakeFirestore';

const ESTIMATOR = { userId: 'estimator', name: 'Eve Sample' };

function buildAssignment({ userId, name }, thread) {
  return { assigneeId: userId, assigneeName: name, thread, status: 'accepted', assignedAt: 1 };
}

function buildJob() {
  const { user } = buildUser();
  const { proposal, documents } = buildProposal(user, { assigneeIds: [ESTIMATOR.userId] });
  const assignment = buildAssignment(ESTIMATOR, 'team');
  return {
    proposal,
    user: { ...user, plan: 'pro' },
    messagesPath: `proposals/${proposal.id}/messages`,
    documents: {
      ...documents,
      [`proposals/${proposal.id}/assignments/${ESTIMATOR.userId}`]: assignment,
      ...buildMessages(proposal, ESTIMATOR, 'team', ['Is the wall load-bearing?']),
    },
  };
}

function buildNotification({ messagesPath }) {
  const data = { path: `/${messagesPath}?thread=team` };
  return { request: { content: { title: 'Eve Sample', body: 'A question', data } } };
}

// gifted-chat renders nothing until it has been measured.
async function layOutChat() {
  const layout = { x: 0, y: 0, width: 390, height: 700 };
  fireEvent(await screen.findByTestId(TEST_ID.WRAPPER), 'layout', { nativeEvent: { layout } });
}

function listPushTokens({ userId }) {
  const states = listServerDocuments(`users/${userId}/state`);
  return states.filter(({ id }) => id.startsWith('push-')).map(({ value }) => value);
}

test('a typed message is sent to the open thread', async () => {
  const job = buildJob();
  await renderApp({ ...job, path: `/${job.messagesPath}` });
  await layOutChat();

  fireEvent.changeText(screen.getByLabelText('Message'), ' It is not. ');
  fireEvent.press(screen.getByRole('button', { name: 'Send' }));

  const expected = { authorId: job.user.userId, thread: 'team', body: 'It is not.' };
  await waitFor(() =>
    expect(listServerDocuments(job.messagesPath)).toContainEqual(expect.objectContaining(expected)),
  );
});

test('unsent text is stored on the device', async () => {
  const job = buildJob();
  await renderApp({ ...job, path: `/${job.messagesPath}` });
  await layOutChat();

  fireEvent.changeText(screen.getByLabelText('Message'), 'It is');

  const [, proposalId] = job.messagesPath.split('/');
  const key = `miterline:${job.user.userId}:draft:${proposalId}/team`;
  expect(await AsyncStorage.getItem(key)).toBe('It is');
});

test('a message over the length limit is kept and not sent', async () => {
  const job = buildJob();
  await renderApp({ ...job, path: `/${job.messagesPath}` });
  await layOutChat();
  const text = 'x'.repeat(5001);

  fireEvent.changeText(screen.getByLabelText('Message'), text);
  await pressButton('Send');

  expect(screen.getByText('A message can be up to 5,000 characters.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Message')).toHaveDisplayValue(text);
});

describe('with a bidder’s thread beside the team’s', () => {
  const BIDDER = { userId: 'bidder', name: 'Rosa Sample' };

  async function openTeamThread() {
    const { user, proposal, messagesPath, documents } = buildJob();
    const bidderDocuments = {
      [`proposals/${proposal.id}/assignments/${BIDDER.userId}`]: buildAssignment(
        BIDDER,
        BIDDER.userId,
      ),
      ...buildMessages(proposal, BIDDER, BIDDER.userId, ['I can do $4,200']),
    };
    const path = `/${messagesPath}?thread=team`;
    await renderApp({ path, user, documents: { ...documents, ...bidderDocuments } });
    await layOutChat();
  }

  async function switchThread(name) {
    fireEvent.press(await screen.findByRole('tab', { name }));
    await layOutChat();
  }

  test('the unread badge clears when its thread is opened', async () => {
    await openTeamThread();
    const getBidderTab = () => screen.getByRole('tab', { name: /^Rosa Sample/ });
    await waitFor(() => expect(within(getBidderTab()).getByText('1')).toBeOnTheScreen());

    await switchThread(/^Rosa Sample/);

    expect(await screen.findByText('I can do $4,200')).toBeOnTheScreen();
    await waitFor(() => expect(getBidderTab()).toHaveAccessibleName('Rosa Sample'));
  });

  test('an unsent message stays with its own thread', async () => {
    await openTeamThread();
    fireEvent.changeText(screen.getByLabelText('Message'), 'Rosa is too expensive');

    await switchThread(/^Rosa Sample/);
    expect(screen.getByLabelText('Message')).toHaveDisplayValue('');

    await switchThread(/^Team/);
    expect(screen.getByLabelText('Message')).toHaveDisplayValue('Rosa is too expensive');
  });
});

describe('a message that the rules refuse', () => {
  async function sendRefusedMessage() {
    const job = buildJob();
    await renderApp({ ...job, path: `/${job.messagesPath}` });
    await layOutChat();
    const denial = Object.assign(new Error('Injected denial.'), { code: 'permission-denied' });
    const transactionSpy = jest.spyOn(firestoreModule, 'runTransaction').mockRejectedValue(denial);
    fireEvent.changeText(screen.getByLabelText('Message'), 'It is not.');
    await pressButton('Send');
    await screen.findByText('Not sent. Your Pro plan has ended.');
    transactionSpy.mockRestore();
    return job;
  }

  test('offers its owner the upgrade on Retry', async () => {
    const { user } = await sendRefusedMessage();
    await act(async () => writeServerDocument(`companies/${user.companyId}`, { plan: 'free' }));
    await screen.findByText('Earlier messages stay readable.');

    await pressButton('Retry');

    expect(await screen.findByRole('button', { name: 'Upgrade to Pro' })).toBeOnTheScreen();
  });

  test('is queued again when its discard is undone', async () => {
    const { messagesPath } = await sendRefusedMessage();
    await pressButton('Discard');

    await pressButton('Undo');

    const expected = expect.objectContaining({ body: 'It is not.' });
    await waitFor(() => expect(listServerDocuments(messagesPath)).toContainEqual(expected));
  });
});

test('a tap on a notification opens its thread', async () => {
  const job = buildJob();
  await renderApp(job);
  const [handleResponse] = Notifications.addNotificationResponseReceivedListener.mock.lastCall;

  act(() => handleResponse({ notification: buildNotification(job) }));

  await layOutChat();
  expect(await screen.findByText('Is the wall load-bearing?')).toBeOnTheScreen();
});

test('the notification tap that starts the app opens its thread', async () => {
  const job = buildJob();
  Notifications.getLastNotificationResponse.mockReturnValueOnce({
    notification: buildNotification(job),
  });

  await renderApp(job);

  await layOutChat();
  expect(await screen.findByText('Is the wall load-bearing?')).toBeOnTheScreen();
});

test('a notification that arrives in the foreground shows as a notice', async () => {
  const job = buildJob();
  await renderApp(job);
  const [handleNotification] = Notifications.addNotificationReceivedListener.mock.lastCall;

  act(() => handleNotification(buildNotification(job)));

  expect(await screen.findByText('A question')).toBeOnTheScreen();
  expect(screen.getByText('Eve Sample')).toBeOnTheScreen();
});

describe('on the signing screen', () => {
  const PUSH = { title: 'Eve Sample', body: 'I can do $4,200' };

  /** Resolves to a function that delivers PUSH. */
  async function openSigningScreen() {
    const { services } = await renderApp({ path: '/proposals/sample/versions/1/sign' });
    await screen.findByText('Accept and sign');
    const [listener] = services.push.onReceive.mock.lastCall;
    return () => act(async () => listener(PUSH));
  }

  test('a push is not shown to the client', async () => {
    const deliverPush = await openSigningScreen();

    await deliverPush();

    expect(screen.queryByText(PUSH.body)).toBeNull();
  });

  test('pushes show again after Back', async () => {
    const deliverPush = await openSigningScreen();
    await pressButton('Back');

    await deliverPush();

    expect(await screen.findByText(PUSH.body)).toBeOnTheScreen();
  });
});

test('signing in stores the token from Push.register', async () => {
  const { user } = await renderApp();

  await waitFor(() => expect(listPushTokens(user)).toEqual(['push-token']));
});

test('signing out clears the push token', async () => {
  const { user } = await renderApp();
  await waitFor(() => expect(listPushTokens(user)).toHaveLength(1));

  await act(() => signOutUser());

  expect(listPushTokens(user)).toEqual([null]);
});
