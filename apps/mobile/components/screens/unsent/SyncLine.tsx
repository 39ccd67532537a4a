import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Tap } from '@/components/ui/Tap';
import { Text } from '@/components/ui/Text';
import { sizes, space, tones } from '@/constants/tokens';
import { useSyncStatus } from '@/lib/hooks/unsent';
import { statusLooks } from './statusLooks';

/** One quiet line on where this person's work is. It keeps its height, so nothing moves under a thumb. */
export function SyncLine({ hideWhenSent, small }: { hideWhenSent?: boolean; small?: boolean }) {
  const status = useSyncStatus();
  if (hideWhenSent && (!status || status.kind === 'sent')) return null;
  if (!status) return <View style={styles.space} />;
  const { icon, tone } = statusLooks[status.kind];
  const { text } = tones[tone];
  return (
    <Tap onPress={() => router.push('/unsent')} style={styles.line}>
      <Icon name={icon} size={18} color={text} />
      <Text step={small ? 'caption' : 'body'} bold={tone !== 'plain'} color={text} numberOfLines={2}>
        {status.words}
      </Text>
      {status.kind !== 'sent' && <Icon name="chevron-forward" size={16} color={text} />}
    </Tap>
  );
}

const styles = StyleSheet.create({
  space: { minHeight: sizes.touch },
  line: { flexDirection: 'row', alignItems: 'center', justifyContent: 'flex-start', gap: space.xs },
});
