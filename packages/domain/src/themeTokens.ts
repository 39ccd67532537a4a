/** The colors offered for a guidebook. Hosts can also type their own. */
export const themeColors = {
  Pine: '#1F5C4A',
  Lake: '#1D5C8A',
  Slate: '#334155',
  Plum: '#6B3A6E',
  Clay: '#B0492B',
  Honey: '#E9B949',
  Sand: '#EADBC3',
  Sky: '#BFE0F2',
} as const;

export const defaultTheme = { themeFont: 'serif', themeColor: themeColors.Pine, layout: 'list' } as const;
