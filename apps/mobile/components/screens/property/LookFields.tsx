import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Property } from '@guestbook/domain/contract/properties';
import { themeColors } from '@guestbook/domain/themeTokens';
import { Button } from '@/components/ui/Button';
import { Chips } from '@/components/ui/Choices';
import { Field, Labelled } from '@/components/ui/Field';
import { Inline } from '@/components/ui/Stack';
import { Tap } from '@/components/ui/Tap';
import { colors, corners } from '@/constants/tokens';

export type GuestLook = Pick<Property, 'themeFont' | 'themeColor' | 'layout'>;

const fonts = [
  { value: 'serif', label: 'Serif' },
  { value: 'sans', label: 'Sans' },
  { value: 'rounded', label: 'Rounded' },
] as const;

const layouts = [
  { value: 'list', label: 'List' },
  { value: 'grid', label: 'Grid' },
  { value: 'cards', label: 'Cards' },
] as const;

interface Props {
  look: GuestLook;
  colorError?: string;
  onChange(look: Partial<GuestLook>): void;
}

export function LookFields({ look, colorError, onChange }: Props) {
  const color = look.themeColor.toUpperCase();
  const [typing, setTyping] = useState(false);
  const own = typing || !Object.values<string>(themeColors).includes(color);
  return (
    <>
      <Labelled label="Color">
        <Inline role="radiogroup" aria-label="Color" wrap style={styles.swatches}>
          {Object.entries(themeColors).map(([name, themeColor]) => (
            <Tap
              key={name}
              role="radio"
              aria-label={name}
              aria-checked={themeColor === color}
              onPress={() => onChange({ themeColor })}
              style={[styles.ring, themeColor === color && styles.chosen]}
            >
              <View style={[styles.swatch, { backgroundColor: themeColor }]} />
            </Tap>
          ))}
        </Inline>
        {own ? (
          <Field
            label="Your own color"
            hint="Its hex code: # and six digits or letters."
            exact
            value={look.themeColor}
            error={colorError}
            onFocus={() => setTyping(true)}
            onChangeText={(typed) => onChange({ themeColor: typed.trim().replace(/^#*/, '#') })}
          />
        ) : (
          <Button kind="link" label="Use my own color" onPress={() => setTyping(true)} style={styles.start} />
        )}
      </Labelled>
      <Labelled label="Font">
        <Chips label="Font" options={fonts} value={look.themeFont} onChange={(themeFont) => onChange({ themeFont })} />
      </Labelled>
      <Labelled label="Layout">
        <Chips label="Layout" options={layouts} value={look.layout} onChange={(layout) => onChange({ layout })} />
      </Labelled>
    </>
  );
}

const styles = StyleSheet.create({
  swatches: { gap: 0 },
  ring: { alignItems: 'center', borderRadius: corners.round, borderWidth: 2, borderColor: 'transparent' },
  chosen: { borderColor: colors.text },
  swatch: { width: 34, height: 34, borderRadius: corners.round, borderWidth: 1, borderColor: colors.line },
  start: { alignSelf: 'flex-start', paddingHorizontal: 0 },
});
