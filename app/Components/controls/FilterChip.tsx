import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Glyph, type GlyphName} from '../display/Glyph';
import {Typography} from '../display/Typography';
import {usePalette} from '../theme/palette';
import {radius, space, TARGET} from '../theme/tokens';
import {Tappable} from './Tappable';

interface Props {
  label: string;
  selected: boolean;
  onPress: () => void;
  icon?: GlyphName;
  /** A toggle by default; `radio` is one of a set; `button` opens a list; `link` leads on. */
  role?: 'checkbox' | 'radio' | 'button' | 'link';
  disabled?: boolean;
}

export function FilterChip({
  label,
  selected,
  onPress,
  icon,
  role = 'checkbox',
  disabled,
}: Props): ReactElement {
  const palette = usePalette();
  const color = selected ? palette.onPrimary : palette.text;
  const ground = selected
    ? {backgroundColor: palette.primary, borderColor: palette.primary}
    : {backgroundColor: palette.surface, borderColor: palette.hairline};
  const opensList = role === 'button';

  return (
    <Tappable
      role={role}
      aria-label={label}
      aria-checked={opensList || role === 'link' ? undefined : selected}
      disabled={disabled}
      onPress={onPress}
      style={styles.target}>
      <View style={[styles.chip, ground]}>
        {icon && <Glyph name={icon} size={16} color={color} />}
        <Typography
          variant="label"
          numberOfLines={1}
          style={[styles.label, {color}]}>
          {label}
        </Typography>
        {opensList && <Glyph name="chevron-down" size={16} color={color} />}
      </View>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  target: {
    minHeight: TARGET,
    minWidth: TARGET,
    maxWidth: 280,
    alignSelf: 'flex-start',
    justifyContent: 'center',
  },
  chip: {
    minHeight: 38,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    paddingHorizontal: 14,
    borderRadius: radius.pill,
    borderWidth: 1,
  },
  label: {flexShrink: 1},
});
