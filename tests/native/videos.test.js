// A video attachment on a phone: its tile and its player.

import { act, render, screen, waitFor } from '@testing-library/react-native';
import { EventEmitter } from 'expo';
import { createVideoPlayer, useVideoPlayer } from 'expo-video';

import VideoPlayer from '@modules/files/components/VideoPlayer';

import { buildOpportunity } from '../../dev/seed/opportunityBuilder';
import { buildUser } from '../../dev/seed/userBuilder';
import { renderApp } from './renderApp';

const VIDEO_FILE = {
  id: 'tour',
  storageKey: 'tour.mp4',
  name: 'Tour.mp4',
  mimeType: 'video/mp4',
  sizeBytes: 12,
};
const VIDEO_FRAME = { uri: 'file:///frame.jpg' };

/** Resolves to the mock of the tile's player, which reports `status` and generates VIDEO_FRAME. */
async function renderVideoTile(status) {
  const player = {
    addListener: (eventName, listener) => listener({ status }),
    generateThumbnailsAsync: async () => [VIDEO_FRAME],
    release: jest.fn(),
  };
  createVideoPlayer.mockReturnValue(player);
  const { user } = buildUser();
  const { opportunity, documents } = buildOpportunity(user);
  const path = `opportunities/${opportunity.id}`;
  documents[`${path}/attachments/tour`] = {
    kind: 'video',
    file: VIDEO_FILE,
    createdAt: Date.now(),
  };
  await renderApp({ path: `/${path}`, user, documents });
  return player;
}

function renderPlayer() {
  const player = Object.assign(new EventEmitter(), { status: 'loading', play: jest.fn() });
  useVideoPlayer.mockReturnValue(player);
  render(<VideoPlayer uri="file:///tour.mp4" />);
  return player;
}

const emitStatus = (player, status) => act(() => player.emit('statusChange', { status }));

test('the tile of a video shows its first frame', async () => {
  await renderVideoTile('readyToPlay');

  const thumbnail = await screen.findByLabelText('Tour.mp4', { includeHiddenElements: true });
  expect(thumbnail).toHaveProp('source', [VIDEO_FRAME]);
});

test('the tile of a video that fails to load releases its player', async () => {
  const player = await renderVideoTile('error');

  await waitFor(() => expect(player.release).toHaveBeenCalled());
});

test('a video that fails to load is not played', () => {
  const player = renderPlayer();

  emitStatus(player, 'error');

  expect(player.play).not.toHaveBeenCalled();
});

test('a video starts when it has loaded, and not again after a seek', () => {
  const player = renderPlayer();

  for (const status of ['readyToPlay', 'loading', 'readyToPlay']) emitStatus(player, status);

  expect(player.play).toHaveBeenCalledTimes(1);
});
