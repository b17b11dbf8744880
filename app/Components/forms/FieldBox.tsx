import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {Glyph, type GlyphName} from '../display/Glyph';
import {usePalette} from '../theme/palette';
import {radius, space, TARGET} from '../theme/tokens';

interface Props {
  icon?: GlyphName;
  invalid: boolean;
  focused: boolean;
  dimmed?: boolean;
  children: ReactNode;
}

/** The filled box of a field, with its leading icon. */
export function FieldBox({
  icon,
  invalid,
  focused,
  dimmed,
  children,
}: Props): ReactElement {
  const palette = usePalette();
  const accent = invalid ? palette.danger : palette.primary;
  const accented = invalid || focused;
  const colors = {
    backgroundColor: focused ? palette.surface : palette.field,
    borderColor: accented ? accent : palette.hairline,
  };
  return (
    <View style={[styles.box, colors, dimmed && styles.dimmed]}>
      {icon && (
        <View style={styles.icon}>
          <Glyph name={icon} color={accented ? accent : undefined} />
        </View>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: space.md,
    borderRadius: radius.md,
    borderWidth: 1.5,
  },
  icon: {height: TARGET, alignSelf: 'flex-start', justifyContent: 'center'},
  dimmed: {opacity: 0.6},
});
