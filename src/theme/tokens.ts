export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32, gutter: 18 };

export const radius = { tile: 14, input: 16, card: 22, panel: 30, pill: 999 };

export const size = {
  touchTarget: 48,
  button: 56,
  maxContentWidth: 600,
  /** The column of actions on a phone in landscape. */
  sideColumnWidth: '42%',
} as const;

export const shadow = {
  card: '0 1px 4px rgba(24, 33, 29, 0.07)',
  floating: '0 6px 20px rgba(10, 13, 11, 0.16)',
};
