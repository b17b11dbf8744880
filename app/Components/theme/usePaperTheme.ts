import {useMemo} from 'react';
import {
  configureFonts,
  MD3DarkTheme,
  MD3LightTheme,
  type MD3Theme,
} from 'react-native-paper';
import {fonts} from './fonts';
import {usePalette} from './palette';

const paperFonts = configureFonts({
  config: {fontFamily: fonts.medium, fontWeight: 'normal', letterSpacing: 0},
});

export function usePaperTheme(): MD3Theme {
  const palette = usePalette();
  return useMemo(() => {
    const base = palette.dark ? MD3DarkTheme : MD3LightTheme;
    const {surface, tones} = palette;
    return {
      ...base,
      fonts: paperFonts,
      colors: {
        ...base.colors,
        primary: palette.primary,
        onPrimary: palette.onPrimary,
        primaryContainer: tones.primary.wash,
        onPrimaryContainer: tones.primary.ink,
        secondaryContainer: tones.primary.wash,
        onSecondaryContainer: tones.primary.ink,
        background: palette.background,
        onBackground: palette.text,
        surface,
        onSurface: palette.text,
        surfaceVariant: palette.field,
        onSurfaceVariant: palette.muted,
        outline: palette.outline,
        outlineVariant: palette.hairline,
        error: palette.danger,
        backdrop: palette.scrim,
        elevation: {
          level0: 'transparent',
          level1: surface,
          level2: surface,
          level3: surface,
          level4: surface,
          level5: surface,
        },
      },
    };
  }, [palette]);
}
