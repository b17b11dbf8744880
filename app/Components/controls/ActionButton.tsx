import type {ReactElement} from 'react';
import {
  ActivityIndicator,
  StyleSheet,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import {Glyph, type GlyphName} from '../display/Glyph';
import {Typography} from '../display/Typography';
import {usePalette} from '../theme/palette';
import {radius, space, TARGET} from '../theme/tokens';
import {Tappable} from './Tappable';

interface Props {
  label: string;
  onPress: () => unknown;
  variant?: 'primary' | 'secondary' | 'danger' | 'quiet';
  icon?: GlyphName;
  busy?: boolean;
  disabled?: boolean;
  /** Lower and tighter, for a row or a card. */
  compact?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function ActionButton({
  label,
  onPress,
  variant = 'primary',
  icon,
  busy,
  disabled,
  compact,
  style,
}: Props): ReactElement {
  const palette = usePalette();
  const {ink, wash} = {
    primary: {ink: palette.onPrimary, wash: palette.primary},
    secondary: palette.tones.primary,
    danger: palette.tones.danger,
    quiet: {ink: palette.tones.primary.ink, wash: 'transparent'},
  }[variant];

  return (
    <Tappable
      aria-label={label}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={onPress}
      style={[
        styles.button,
        (compact || variant === 'quiet') && styles.compact,
        busy && styles.busy,
        {backgroundColor: wash},
        style,
      ]}>
      {busy && <ActivityIndicator aria-hidden color={ink} />}
      {!busy && icon && <Glyph name={icon} size={20} color={ink} />}
      <Typography
        variant="strong"
        centered
        style={[styles.label, {color: ink}]}>
        {label}
      </Typography>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 54,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.xs,
    borderRadius: radius.md,
  },
  compact: {minHeight: TARGET},
  busy: {opacity: 0.85},
  label: {flexShrink: 1},
});
