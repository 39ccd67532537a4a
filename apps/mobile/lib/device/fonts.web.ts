import { StyleSheet } from 'react-native';
import type { ThemeFont } from '@guestbook/domain/vocabulary';
import type { Typeface } from './fonts';

// The page itself declares these faces, so the first response can use them and text never waits for one.
const families = StyleSheet.create({
  serif: { fontFamily: 'Lora, Georgia, serif' },
  rounded: { fontFamily: 'Nunito, ui-rounded, Roboto, Helvetica, Arial, sans-serif' },
});

const faces: Record<ThemeFont, Typeface> = {
  sans: () => undefined,
  serif: () => families.serif,
  rounded: () => families.rounded,
};

export const useTypeface = (font: ThemeFont): Typeface => faces[font];
