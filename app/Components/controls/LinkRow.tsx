import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {Glyph, type GlyphName} from '../display/Glyph';
import {Typography} from '../display/Typography';
import type {Ink} from '../theme/useInk';
import {TappableRow} from './TappableRow';

interface Props {
  label: string;
  onPress: () => unknown;
  /** The present choice, shown before the chevron. */
  value?: string;
  hint?: string;
  icon?: GlyphName;
  tone?: Ink;
  disabled?: boolean;
}

export function LinkRow({value, ...row}: Props): ReactElement {
  return (
    <TappableRow {...row}>
      {!!value && (
        <Typography tone="muted" numberOfLines={2} style={styles.value}>
          {value}
        </Typography>
      )}
      <Glyph name="chevron-right" />
    </TappableRow>
  );
}

const styles = StyleSheet.create({
  value: {maxWidth: '40%', textAlign: 'right'},
});
