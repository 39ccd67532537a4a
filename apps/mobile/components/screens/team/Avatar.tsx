import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { colors, corners } from '@/constants/tokens';

const initialsOf = (name: string) =>
  (name.match(/(?<=^|\s)\p{L}\p{M}*/gu) ?? [])
    .filter((_, index, all) => index === 0 || index === all.length - 1)
    .join('')
    .toUpperCase();

/** Initials in a disc, or an outline for someone whose name is not known yet. */
export function Avatar({ name, size = 40 }: { name: string; size?: number }) {
  const initials = initialsOf(name);
  return (
    <View aria-hidden style={[styles.disc, { minWidth: size, minHeight: size }]}>
      {initials ? (
        <Text step="label" color={colors.main} allowFontScaling={false}>
          {initials}
        </Text>
      ) : (
        <Icon name="person-outline" size={size / 2} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { alignItems: 'center', justifyContent: 'center', borderRadius: corners.round, backgroundColor: colors.line },
});
