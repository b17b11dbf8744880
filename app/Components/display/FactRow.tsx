import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {space} from '../theme/tokens';
import type {Ink} from '../theme/useInk';
import {Typography} from './Typography';

interface Props {
  label: string;
  value: string | ReactElement;
  /** For a total. */
  strong?: boolean;
  tone?: Ink;
}

/** A value that is too long to sit beside its label drops beneath it. */
export function FactRow({label, value, strong, tone}: Props): ReactElement {
  return (
    <View style={styles.row}>
      <Typography
        variant={strong ? 'strong' : 'body'}
        tone={strong ? 'default' : 'muted'}
        style={styles.text}>
        {label}
      </Typography>
      {typeof value === 'string' ? (
        <Typography
          selectable
          variant={strong ? 'heading' : 'strong'}
          tone={tone}
          style={styles.text}>
          {value}
        </Typography>
      ) : (
        value
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: space.lg,
  },
  text: {maxWidth: '100%'},
});
