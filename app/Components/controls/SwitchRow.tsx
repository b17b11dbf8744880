import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import type {GlyphName} from '../display/Glyph';
import {usePalette} from '../theme/palette';
import {radius} from '../theme/tokens';
import {TappableRow} from './TappableRow';

interface Props {
  label: string;
  value: boolean;
  onChange: (value: boolean) => unknown;
  hint?: string;
  icon?: GlyphName;
  disabled?: boolean;
}

/** The whole row is the switch, so it is one large target, announced once. */
export function SwitchRow({value, onChange, ...row}: Props): ReactElement {
  const palette = usePalette();
  return (
    <TappableRow
      {...row}
      role="switch"
      checked={value}
      onPress={() => onChange(!value)}>
      <View
        style={[
          styles.track,
          value && styles.on,
          {backgroundColor: value ? palette.primary : palette.outline},
        ]}>
        <View style={[styles.thumb, {backgroundColor: palette.surface}]} />
      </View>
    </TappableRow>
  );
}

const styles = StyleSheet.create({
  track: {width: 48, padding: 3, borderRadius: radius.pill},
  on: {alignItems: 'flex-end'},
  thumb: {width: 22, height: 22, borderRadius: radius.pill},
});
