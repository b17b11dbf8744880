import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {Glyph, type GlyphName} from '../display/Glyph';
import {TARGET} from '../theme/tokens';
import type {Ink} from '../theme/useInk';
import {Tappable} from './Tappable';

interface Props {
  icon: GlyphName;
  /** Read by screen readers. */
  label: string;
  onPress: () => unknown;
  tone?: Ink;
  disabled?: boolean;
}

/** An icon button, for a header or the end of a row. */
export function HeaderAction({
  icon,
  label,
  onPress,
  tone = 'primary',
  disabled,
}: Props): ReactElement {
  return (
    <Tappable
      aria-label={label}
      disabled={disabled}
      onPress={onPress}
      style={styles.action}>
      <Glyph name={icon} tone={tone} size={24} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  action: {
    width: TARGET,
    height: TARGET,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
