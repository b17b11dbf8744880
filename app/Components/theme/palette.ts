import {useColorScheme} from 'react-native';

/** What a colour says about a state. */
export type Tone =
  'neutral' | 'primary' | 'info' | 'success' | 'warning' | 'danger';

export const brand = {indigo: '#4B48D6', white: '#FFFFFF'};

/** Deep enough for white text, in light and dark alike. */
export const tileColors = {
  indigo: brand.indigo,
  teal: '#0B7570',
  amber: '#AD5209',
  rose: '#B92F5E',
  blue: '#1763B8',
  slate: '#474C70',
};
export type TileColor = keyof typeof tileColors;

export const light = {
  dark: false,
  background: '#F5F5FC',
  surface: '#FFFFFF',
  field: '#ECEDF9',
  /** Dividers and card edges. */
  hairline: '#E1E2F0',
  /** The edge of a control: 3:1 against what is around it. */
  outline: '#81849F',
  text: '#191A33',
  muted: '#5A5D7A',
  primary: brand.indigo,
  onPrimary: '#FFFFFF',
  danger: '#B9232F',
  scrim: 'rgba(17, 17, 43, 0.48)',
  shadow:
    '0 1px 2px rgba(35, 33, 110, 0.05), 0 4px 14px rgba(35, 33, 110, 0.06)',
  /** `ink` is readable on its own `wash`, on the background and on a surface. */
  tones: {
    neutral: {ink: '#50536E', wash: '#E9EAF3'},
    primary: {ink: '#423FC4', wash: '#E7E7FD'},
    info: {ink: '#125AA8', wash: '#E0EEFD'},
    success: {ink: '#12693F', wash: '#DCF4E6'},
    warning: {ink: '#874B00', wash: '#FFEED1'},
    danger: {ink: '#B0202C', wash: '#FDE5E6'},
  } satisfies Record<Tone, object>,
};

export type Palette = typeof light;

export const dark: Palette = {
  dark: true,
  background: '#0F1020',
  surface: '#1B1C33',
  field: '#272945',
  hairline: '#2E3050',
  outline: '#7B7EA0',
  text: '#EEEEFA',
  muted: '#A9ACC9',
  primary: '#AEADFF',
  onPrimary: '#17154F',
  danger: '#FF9FA4',
  scrim: 'rgba(0, 0, 0, 0.64)',
  shadow: '0 1px 2px rgba(0, 0, 0, 0.4)',
  tones: {
    neutral: {ink: '#C0C2D9', wash: '#2E304B'},
    primary: {ink: '#C1C0FF', wash: '#2F2E69'},
    info: {ink: '#9BCAFF', wash: '#163252'},
    success: {ink: '#85DEAD', wash: '#143A2C'},
    warning: {ink: '#FFCB7D', wash: '#433012'},
    danger: {ink: '#FFADB1', wash: '#4B1F2A'},
  },
};

/** The colours for the system's light or dark setting. */
export function usePalette(): Palette {
  return useColorScheme() === 'dark' ? dark : light;
}
