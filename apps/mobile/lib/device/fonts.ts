import { Lora_400Regular } from '@expo-google-fonts/lora/400Regular';
import { Lora_600SemiBold } from '@expo-google-fonts/lora/600SemiBold';
import { Nunito_400Regular } from '@expo-google-fonts/nunito/400Regular';
import { Nunito_700Bold } from '@expo-google-fonts/nunito/700Bold';
import { useFonts } from 'expo-font';
import type { TextStyle } from 'react-native';
import type { ThemeFont } from '@guestbook/domain/vocabulary';

export type Typeface = (bold: boolean) => TextStyle | undefined;

// Each weight is a family of its own; Android would fall back to the system font if a weight were asked of it too.
const faces: Record<ThemeFont, Typeface> = {
  sans: () => undefined,
  serif: (bold) => ({ fontFamily: bold ? 'Lora_600SemiBold' : 'Lora_400Regular', fontWeight: 'normal' }),
  rounded: (bold) => ({ fontFamily: bold ? 'Nunito_700Bold' : 'Nunito_400Regular', fontWeight: 'normal' }),
};

/** The system font stands in until the bundled ones have loaded. */
export function useTypeface(font: ThemeFont): Typeface {
  const [loaded] = useFonts({ Lora_400Regular, Lora_600SemiBold, Nunito_400Regular, Nunito_700Bold });
  return faces[loaded ? font : 'sans'];
}
