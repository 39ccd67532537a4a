import { StyleSheet } from 'react-native';
import { colors, corners, space, tones, type Tone } from '@/constants/tokens';
import { Icon, type IconName } from './Icon';
import { Column, Inline } from './Stack';
import { Tap } from './Tap';
import { Text } from './Text';

interface Props {
  title: string;
  detail?: string;
  tone?: Tone;
  icon?: IconName;
  action?: { label: string; onPress(): unknown };
}

/** A tinted box that says how things stand. */
export function Notice({ title, detail, tone = 'active', icon, action }: Props) {
  const { text, fill, line } = tones[tone];
  return (
    <Inline
      wrap
      role={tone === 'bad' ? 'alert' : 'status'}
      style={[styles.box, { backgroundColor: fill, borderColor: line }]}
    >
      {icon && <Icon name={icon} color={text} />}
      <Column gap="hair" style={styles.words}>
        <Text step="label" color={text}>
          {title}
        </Text>
        {detail ? <Text color={colors.secondaryOnFill}>{detail}</Text> : null}
      </Column>
      {action && (
        <Tap onPress={() => action.onPress()} style={styles.action}>
          <Text step="label" color={text} center style={styles.underlined}>
            {action.label}
          </Text>
        </Tap>
      )}
    </Inline>
  );
}

const styles = StyleSheet.create({
  box: {
    rowGap: 0,
    justifyContent: 'flex-end',
    paddingHorizontal: space.md,
    borderRadius: corners.card,
    borderWidth: 1,
  },
  // A wide action, as with large text, drops below the words.
  words: { flexBasis: 150, flexGrow: 1, paddingVertical: 10 },
  action: { maxWidth: '100%' },
  underlined: { textDecorationLine: 'underline' },
});
