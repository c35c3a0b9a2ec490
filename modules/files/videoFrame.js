// Extracts a video's first frame on phones.

import { createVideoPlayer } from 'expo-video';

function waitUntilReady(player) {
  return new Promise((resolve, reject) => {
    player.addListener('statusChange', ({ status, error }) => {
      if (status === 'readyToPlay') resolve();
      if (status === 'error') reject(new Error(`Video failed to load: ${error?.message}`));
    });
  });
}

/** Resolves to an expo-image source whose width and height are at most `maxEdge` pixels. */
export async function extractVideoFrame(uri, maxEdge) {
  const player = createVideoPlayer(uri);
  try {
    await waitUntilReady(player);
    const options = { maxWidth: maxEdge, maxHeight: maxEdge };
    const [frame] = await player.generateThumbnailsAsync([0], options);
    return frame;
  } finally {
    // A player keeps its decoder, and goes on buffering, until it is released.
    player.release();
  }
}
