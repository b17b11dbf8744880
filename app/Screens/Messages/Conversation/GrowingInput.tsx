import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {BareInput} from '../../../Components/controls/BareInput';
import {Typography} from '../../../Components/display/Typography';
import {usePalette} from '../../../Components/theme/palette';
import {radius, space} from '../../../Components/theme/tokens';

interface Props {
  label: string;
  placeholder: string;
  value: string;
  onChangeText: (text: string) => void;
}

const MOST_LINES = 5;

/** An unseen copy of the text gives the box its height, alike on every platform. */
export function GrowingInput({label, ...input}: Props): ReactElement {
  return (
    <View style={[styles.box, {backgroundColor: usePalette().field}]}>
      <Typography
        aria-hidden
        numberOfLines={MOST_LINES}
        style={[styles.text, styles.copy]}>
        {`${input.value}|`}
      </Typography>
      <BareInput
        {...input}
        multiline
        aria-label={label}
        style={[styles.text, StyleSheet.absoluteFill]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  box: {flex: 1, borderRadius: radius.xl, paddingVertical: space.md},
  text: {
    paddingLeft: space.lg,
    paddingRight: space.lg,
    paddingTop: space.md,
    paddingBottom: space.md,
    fontSize: 16,
    lineHeight: 24,
    textAlignVertical: 'top',
  },
  copy: {opacity: 0, paddingTop: 0, paddingBottom: 0},
});
