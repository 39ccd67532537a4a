import { useIsFocused } from 'expo-router';
import { useVideoPlayer, VideoView } from 'expo-video';
import { useEffect } from 'react';
import { StyleSheet } from 'react-native';

export default function VideoPlayer({ uri, label, onFailure }: { uri: string; label: string; onFailure(): void }) {
  const player = useVideoPlayer({ uri, useCaching: false });
  const onScreen = useIsFocused();
  // In a browser the player can start only once its view is mounted.
  useEffect(() => void player.play(), [player]);
  useEffect(() => {
    if (!onScreen) player.pause();
  }, [player, onScreen]);
  useEffect(() => {
    const listener = player.addListener('statusChange', ({ status }) => status === 'error' && onFailure());
    return () => listener.remove();
  }, [player, onFailure]);
  return <VideoView player={player} aria-label={label} nativeControls playsInline style={styles.view} />;
}

const styles = StyleSheet.create({ view: { width: '100%', height: '100%' } });
