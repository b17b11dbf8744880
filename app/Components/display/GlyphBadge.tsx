import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {usePalette, type Tone} from '../theme/palette';
import {Glyph, type GlyphName} from './Glyph';

interface Props {
  icon: GlyphName;
  tone?: Tone;
  size?: number;
}

/** A glyph in a tinted archway, the shape of the logo. */
export function GlyphBadge({
  icon,
  tone = 'primary',
  size = 40,
}: Props): ReactElement {
  const arch = {
    width: size,
    height: size * 1.1,
    paddingTop: size * 0.08,
    borderRadius: size * 0.18,
    borderTopLeftRadius: size / 2,
    borderTopRightRadius: size / 2,
    backgroundColor: usePalette().tones[tone].wash,
  };
  return (
    <View style={[styles.badge, arch]}>
      <Glyph name={icon} tone={tone} size={Math.round(size * 0.54)} />
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {alignItems: 'center', justifyContent: 'center'},
});
