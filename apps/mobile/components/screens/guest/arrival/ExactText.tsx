import { Platform, StyleSheet, Text as NativeText } from 'react-native';
import { countChars } from '@guestbook/domain/limits';
import { codesAmong, lookAlikesIn, splitAroundCodes } from '@guestbook/domain/lookAlikes';
import { Inline } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { colors, space } from '@/constants/tokens';

const BARE_CODE_CHARS = 12;

/** A key to the characters that a reader could get wrong. */
export function LookAlikes({ of }: { of: string }) {
  const notes = lookAlikesIn(of);
  if (notes.length === 0) return null;
  return (
    <Inline wrap gap="md" style={styles.notes}>
      {notes.map(({ char, name }) => (
        <Inline key={name} gap="xs">
          <NativeText style={styles.key}>{char ?? '␣'}</NativeText>
          <Text step="caption" tone="secondary">
            {name}
          </Text>
        </Inline>
      ))}
    </Inline>
  );
}

/** In the system's fixed-width face, whatever the theme: it is there at once, and tells 0 from O and 1 from l. */
export function ExactText({ children }: { children: string }) {
  return (
    <NativeText selectable style={styles.exact}>
      {children}
    </NativeText>
  );
}

/** A bare code fills the line. In a sentence, the codes stand out from the words. */
export function DoorAccess({ text }: { text: string }) {
  const pieces = splitAroundCodes(text);
  const bare = countChars(text) <= BARE_CODE_CHARS && !/\p{L}.*\s.*\p{L}|\n/su.test(text);
  const codes = bare ? text : codesAmong(pieces);
  return (
    <>
      {bare ? (
        <NativeText
          selectable
          maxFontSizeMultiplier={1.3}
          style={[styles.exact, styles.bare, text.length > 8 && styles.longer]}
        >
          {text}
        </NativeText>
      ) : (
        <Text selectable step="reading" style={styles.sentence}>
          {pieces.map(({ piece, isCode }, index) =>
            isCode ? (
              <NativeText key={index} style={[styles.exact, styles.inSentence]}>
                {piece}
              </NativeText>
            ) : (
              piece
            ),
          )}
        </Text>
      )}
      <LookAlikes of={codes} />
    </>
  );
}

const fontFamily = Platform.select({
  ios: 'Menlo',
  android: 'monospace',
  default: 'ui-monospace, Menlo, Consolas, "Roboto Mono", "DejaVu Sans Mono", monospace',
});

const styles = StyleSheet.create({
  exact: { fontFamily, maxWidth: '100%', fontSize: 18, lineHeight: 26, fontWeight: '600', color: colors.text },
  bare: { fontSize: 44, lineHeight: 52, fontWeight: '700', letterSpacing: 2 },
  longer: { fontSize: 32, lineHeight: 42, letterSpacing: 1 },
  sentence: { fontSize: 19, lineHeight: 32 },
  inSentence: { fontSize: 26, lineHeight: 32, fontWeight: '700' },
  notes: { rowGap: space.xs, marginTop: space.hair },
  key: {
    fontFamily,
    paddingHorizontal: 6,
    borderWidth: 1,
    borderRadius: space.xs,
    borderColor: colors.control,
    fontSize: 13,
    lineHeight: 18,
    fontWeight: '700',
    color: colors.text,
  },
});
