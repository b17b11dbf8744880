import type {Theme} from '@react-navigation/native';
import {useMemo} from 'react';
import {fonts} from './fonts';
import {usePalette} from './palette';

export function useNavigationTheme(): Theme {
  const palette = usePalette();
  return useMemo(
    () => ({
      dark: palette.dark,
      colors: {
        primary: palette.primary,
        background: palette.background,
        card: palette.surface,
        text: palette.text,
        border: palette.hairline,
        notification: palette.danger,
      },
      fonts: {
        regular: {fontFamily: fonts.regular, fontWeight: 'normal'},
        medium: {fontFamily: fonts.medium, fontWeight: 'normal'},
        bold: {fontFamily: fonts.semiBold, fontWeight: 'normal'},
        heavy: {fontFamily: fonts.bold, fontWeight: 'normal'},
      },
    }),
    [palette],
  );
}
