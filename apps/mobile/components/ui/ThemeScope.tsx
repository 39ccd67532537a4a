import { Lora_400Regular } from '@expo-google-fonts/lora/400Regular';
import { Lora_600SemiBold } from '@expo-google-fonts/lora/600SemiBold';
import { Nunito_400Regular } from '@expo-google-fonts/nunito/400Regular';
import { Nunito_700Bold } from '@expo-google-fonts/nunito/700Bold';
import { FontDisplay, loadAsync } from 'expo-font';
import { useEffect, useMemo, useState, type ReactNode } from 'react';
import { Platform } from 'react-native';
import { paletteOf } from '@guestbook/domain/palette';
import type { ThemeFont } from '@guestbook/domain/vocabulary';
import { LookContext, type Look } from './look';

const typefaces = {
  sans: undefined,
  serif: { regular: Lora_400Regular, bold: Lora_600SemiBold, meanwhile: Platform.select({ ios: 'Georgia', default: 'serif' }) },
  rounded: { regular: Nunito_400Regular, bold: Nunito_700Bold, meanwhile: undefined },
};

/** Gives the primitives inside it a host's colour and font. Text shows in a system font until the host's has loaded. */
export function ThemeScope({ themeColor, themeFont, children }: { themeColor: string; themeFont: ThemeFont; children: ReactNode }) {
  const [loaded, setLoaded] = useState<ThemeFont>();

  useEffect(() => {
    const typeface = typefaces[themeFont];
    if (!typeface) return;
    let current = true;
    loadAsync({
      [`${themeFont}-regular`]: { uri: typeface.regular, display: FontDisplay.SWAP },
      [`${themeFont}-bold`]: { uri: typeface.bold, display: FontDisplay.SWAP },
    }).then(
      () => current && setLoaded(themeFont),
      () => undefined,
    );
    return () => void (current = false);
  }, [themeFont]);

  const look = useMemo((): Look => {
    const meanwhile = typefaces[themeFont]?.meanwhile;
    const font: Look['font'] = (bold) => {
      // Each weight is a family of its own; asking for a weight too would make Android fall back, and browsers thicken it.
      if (loaded === themeFont) return { fontFamily: `${themeFont}-${bold ? 'bold' : 'regular'}`, fontWeight: 'normal' };
      return meanwhile ? { fontFamily: meanwhile } : undefined;
    };
    return { ...paletteOf(themeColor), font };
  }, [themeColor, themeFont, loaded]);

  return <LookContext value={look}>{children}</LookContext>;
}
