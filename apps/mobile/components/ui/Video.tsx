import { lazy, Suspense, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, corners, space } from '@/constants/tokens';
import { patientImport } from '@/lib/device/patientImport';
import { Icon } from './Icon';
import { Tap } from './Tap';
import { Text } from './Text';

const VideoPlayer = lazy(() => patientImport(() => import('./VideoPlayer')));

interface Props {
  /** Left out when the video cannot be reached. */
  uri: string | undefined;
  video: { width: number | null; height: number | null; durationSec: number | null };
  label: string;
}

const clock = (seconds: number) => `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;

/** Fetches neither the video nor its player until it is pressed. */
export function Video({ uri, video: { width, height, durationSec }, label }: Props) {
  // The address is held from the press on: a newly signed one would restart the video.
  const [playing, setPlaying] = useState<string>();
  const [failed, setFailed] = useState(false);
  const shape = playing && width && height ? Math.max(0.8, width / height) : 16 / 9;
  const name = durationSec ? `${label}, ${clock(durationSec)}` : label;
  const words = !uri
    ? 'Videos need a connection.'
    : failed
      ? "Couldn't play it. Check your connection and try again."
      : name;

  function stop() {
    setPlaying(undefined);
    setFailed(true);
  }

  return (
    <View style={[styles.stage, { aspectRatio: shape }]}>
      {playing ? (
        <Suspense>
          <VideoPlayer uri={playing} label={label} onFailure={stop} />
        </Suspense>
      ) : (
        <Tap aria-label={`Play: ${words}`} disabled={!uri} onPress={() => setPlaying(uri)} style={styles.poster}>
          <Icon name={uri ? 'play-circle' : 'cloud-offline-outline'} size={uri ? 56 : 32} color={colors.onMain} />
          <Text step="label" center color={colors.onMain}>
            {words}
          </Text>
        </Tap>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  stage: { width: '100%', overflow: 'hidden', borderRadius: corners.card, backgroundColor: colors.mainPressed },
  poster: { flex: 1, alignItems: 'center', gap: space.xs, padding: space.lg },
});
