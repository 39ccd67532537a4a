import { Lora_400Regular } from '@expo-google-fonts/lora/400Regular';
import { Lora_400Regular_Italic } from '@expo-google-fonts/lora/400Regular_Italic';
import { Lora_600SemiBold } from '@expo-google-fonts/lora/600SemiBold';
import { Lora_600SemiBold_Italic } from '@expo-google-fonts/lora/600SemiBold_Italic';
import { Nunito_400Regular } from '@expo-google-fonts/nunito/400Regular';
import { Nunito_400Regular_Italic } from '@expo-google-fonts/nunito/400Regular_Italic';
import { Nunito_700Bold } from '@expo-google-fonts/nunito/700Bold';
import { Nunito_700Bold_Italic } from '@expo-google-fonts/nunito/700Bold_Italic';
import { useFonts } from 'expo-font';
import type { TextStyle } from 'react-native';
import type { ThemeFont } from '@guestbook/domain/vocabulary';

export type Typeface = (bold: boolean, italic?: boolean) => TextStyle | undefined;

const bundled = {
  Lora_400Regular,
  Lora_400Regular_Italic,
  Lora_600SemiBold,
  Lora_600SemiBold_Italic,
  Nunito_400Regular,
  Nunito_400Regular_Italic,
  Nunito_700Bold,
  Nunito_700Bold_Italic,
};

// Each face is a family of its own. Asked for a weight or a slant as well, Android falls back to the system font.
const family =
  (regular: keyof typeof bundled, heavy: keyof typeof bundled): Typeface =>
  (bold, italic) => ({
    fontFamily: `${bold ? heavy : regular}${italic ? '_Italic' : ''}`,
    fontWeight: 'normal',
    fontStyle: 'normal',
  });

const faces: Record<ThemeFont, Typeface> = {
  sans: () => undefined,
  serif: family('Lora_400Regular', 'Lora_600SemiBold'),
  rounded: family('Nunito_400Regular', 'Nunito_700Bold'),
};

/** The system font stands in until the bundled ones have loaded. */
export function useTypeface(font: ThemeFont): Typeface {
  const [loaded] = useFonts(bundled);
  return faces[loaded ? font : 'sans'];
}
