import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {usePalette, type Tone} from '../theme/palette';
import {radius} from '../theme/tokens';

interface Props {
  /** From 0 to 1. */
  value: number;
  /** What is measured, for screen readers. */
  label: string;
  tone?: Tone;
}

export function Meter({value, label, tone = 'primary'}: Props): ReactElement {
  const {ink, wash} = usePalette().tones[tone];
  const percent = Math.round(Math.min(Math.max(value, 0), 1) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.bar, {backgroundColor: wash}]}>
      <View
        style={[styles.bar, {width: `${percent}%`, backgroundColor: ink}]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {height: 8, borderRadius: radius.pill},
});
