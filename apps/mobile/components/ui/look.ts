import { createContext, useContext } from 'react';
import type { TextStyle } from 'react-native';
import { colors } from '@/constants/tokens';

/** What a host's theme may change in the primitives. */
export interface Look {
  /** The fill of the main action, and the text on it. */
  main: string;
  onMain: string;
  /** Links and selection: readable on the page and on `tint`. */
  accent: string;
  tint: string;
  /** Styles that set the typeface at a weight and slant. */
  font(bold: boolean, italic?: boolean): TextStyle | undefined;
}

export const LookContext = createContext<Look>({
  main: colors.main,
  onMain: colors.onMain,
  accent: colors.link,
  tint: colors.linkTint,
  font: () => undefined,
});

export const useLook = () => useContext(LookContext);
