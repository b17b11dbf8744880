import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {usePalette, type Tone} from '../theme/palette';
import {radius, space} from '../theme/tokens';
import {DetailLines, type Lines} from './DetailLines';
import {Glyph, type GlyphName} from './Glyph';
import {Typography} from './Typography';

export interface TimelineStep {
  title: string;
  lines?: Lines;
  icon?: GlyphName;
  tone?: Tone;
  chip?: ReactElement;
}

interface Props {
  steps: readonly TimelineStep[];
}

export function Timeline({steps}: Props): ReactElement {
  const {tones, hairline} = usePalette();
  return (
    <View role="list">
      {steps.map(
        ({title, lines, icon = 'check', tone = 'primary', chip}, index) => {
          const continues = index < steps.length - 1;
          return (
            <View key={index} role="listitem" style={styles.step}>
              <View style={styles.rail}>
                <View
                  style={[styles.marker, {backgroundColor: tones[tone].wash}]}>
                  <Glyph name={icon} tone={tone} size={16} />
                </View>
                {continues && (
                  <View style={[styles.thread, {backgroundColor: hairline}]} />
                )}
              </View>
              <View style={[styles.words, continues && styles.spaced]}>
                <Typography variant="strong">{title}</Typography>
                <DetailLines lines={lines} />
                {chip}
              </View>
            </View>
          );
        },
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  step: {flexDirection: 'row', gap: space.md},
  rail: {alignItems: 'center'},
  marker: {
    width: 28,
    height: 28,
    borderRadius: radius.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  thread: {flex: 1, width: 2, marginVertical: space.xxs},
  words: {flex: 1, gap: space.xxs, paddingTop: 3},
  spaced: {paddingBottom: space.lg},
});
