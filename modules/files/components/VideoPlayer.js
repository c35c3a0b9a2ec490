// Plays a video with the platform's controls.

import { useEvent } from 'expo';
import { useVideoPlayer, VideoView } from 'expo-video';
import { useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';

import { RefusalError } from '@services/sync';

import FileLoadState from './FileLoadState';

const PLAYBACK_ERROR = new RefusalError(
  'Check your connection, or use Share to play it in another app.',
);

export default function VideoPlayer({ uri, onRetry }) {
  const player = useVideoPlayer(uri);
  const { status } = useEvent(player, 'statusChange', { status: player.status });
  const hasStartedRef = useRef(false);

  // In a browser, playing a source that fails to load is an unhandled rejection. The status is
  // 'readyToPlay' again after each seek, which must not resume a paused video.
  useEffect(() => {
    if (status !== 'readyToPlay' || hasStartedRef.current) return;
    hasStartedRef.current = true;
    player.play();
  }, [player, status]);

  if (status === 'error') return <FileLoadState error={PLAYBACK_ERROR} onRetry={onRetry} />;
  return (
    <View style={styles.frame}>
      <VideoView
        player={player}
        nativeControls
        playsInline
        contentFit="contain"
        style={styles.video}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1 },
  video: { position: 'absolute', width: '100%', height: '100%' },
});
