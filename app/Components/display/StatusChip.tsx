import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {usePalette, type Tone} from '../theme/palette';
import {radius, space} from '../theme/tokens';
import {Glyph, type GlyphName} from './Glyph';
import {Typography} from './Typography';

interface Props {
  label: string;
  tone?: Tone;
  icon?: GlyphName;
}

export function StatusChip({
  label,
  tone = 'neutral',
  icon,
}: Props): ReactElement {
  const {wash} = usePalette().tones[tone];
  return (
    <View style={[styles.chip, {backgroundColor: wash}]}>
      {icon && <Glyph name={icon} tone={tone} size={14} />}
      <Typography variant="micro" tone={tone} style={styles.label}>
        {label}
      </Typography>
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    maxWidth: '100%',
    gap: space.xs,
    paddingHorizontal: 10,
    paddingVertical: 3,
    borderRadius: radius.md,
  },
  label: {flexShrink: 1},
});
