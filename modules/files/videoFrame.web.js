// Extracts a video's first frame in browsers, where expo-video generates no thumbnails.

import { fitSize } from '@lib/printImages';

function loadFirstFrame(video, uri) {
  return new Promise((resolve, reject) => {
    // With only metadata preloaded, it takes a seek to decode a frame.
    video.onloadedmetadata = () => {
      video.currentTime = 0;
    };
    video.onseeked = resolve;
    video.onerror = () => reject(new Error(`Video failed to load: ${video.error.message}`));
    Object.assign(video, { crossOrigin: 'anonymous', preload: 'metadata', src: uri });
  });
}

/** Resolves to an expo-image source whose width and height are at most `maxEdge` pixels. */
export async function extractVideoFrame(uri, maxEdge) {
  const video = document.createElement('video');
  await loadFirstFrame(video, uri);
  const size = fitSize({ width: video.videoWidth, height: video.videoHeight }, maxEdge);
  const canvas = Object.assign(document.createElement('canvas'), size);
  canvas.getContext('2d').drawImage(video, 0, 0, size.width, size.height);
  return { uri: canvas.toDataURL('image/jpeg') };
}
