export const space = {
  xxs: 2,
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 24,
  xxl: 32,
} as const;

export const radius = {sm: 8, md: 12, lg: 16, xl: 24, pill: 999} as const;

/** The least height and width of anything that can be tapped. */
export const TARGET = 48;
