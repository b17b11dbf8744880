import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View, type Role} from 'react-native';
import {DetailLines} from '../display/DetailLines';
import {Glyph, type GlyphName} from '../display/Glyph';
import {Typography} from '../display/Typography';
import {space, TARGET} from '../theme/tokens';
import type {Ink} from '../theme/useInk';
import {Tappable} from './Tappable';

interface Props {
  label: string;
  onPress: () => unknown;
  hint?: string;
  icon?: GlyphName;
  tone?: Ink;
  role?: Role;
  checked?: boolean;
  disabled?: boolean;
  /** Drawn at the row's end. */
  children?: ReactNode;
}

export function TappableRow({
  label,
  onPress,
  hint,
  icon,
  tone,
  role = 'button',
  checked,
  disabled,
  children,
}: Props): ReactElement {
  return (
    <Tappable
      role={role}
      aria-checked={checked}
      disabled={disabled}
      onPress={onPress}
      style={styles.row}>
      {icon && <Glyph name={icon} tone={tone ?? 'primary'} size={24} />}
      <View style={styles.words}>
        <Typography tone={tone}>{label}</Typography>
        <DetailLines lines={[hint]} />
      </View>
      {children}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingVertical: space.sm,
  },
  words: {flex: 1},
});
