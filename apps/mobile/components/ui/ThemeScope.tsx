import { useMemo, type ReactNode } from 'react';
import { paletteOf } from '@guestbook/domain/palette';
import type { ThemeFont } from '@guestbook/domain/vocabulary';
import { useTypeface } from '@/lib/device/fonts';
import { LookContext } from './look';

/** Gives the primitives inside it a host's color and font. */
export function ThemeScope({
  themeColor,
  themeFont,
  children,
}: {
  themeColor: string;
  themeFont: ThemeFont;
  children: ReactNode;
}) {
  const font = useTypeface(themeFont);
  const look = useMemo(() => ({ ...paletteOf(themeColor), font }), [themeColor, font]);
  return <LookContext value={look}>{children}</LookContext>;
}
