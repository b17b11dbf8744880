import type {ReactElement} from 'react';
import type {FieldValues} from 'react-hook-form';
import {StyleSheet} from 'react-native';
import {fonts} from '../theme/fonts';
import type {InputOptions} from './InputField';
import {TextField} from './TextField';
import type {FieldProps} from './useField';

interface Props<Values extends FieldValues>
  extends FieldProps<Values>, InputOptions {}

/** Six digits. It has no maxLength, which would cut a pasted `123 456` short. */
export function CodeField<Values extends FieldValues>(
  props: Props<Values>,
): ReactElement {
  return (
    <TextField
      icon="shield-key-outline"
      inputMode="numeric"
      autoComplete="one-time-code"
      autoCorrect={false}
      placeholder="––––––"
      style={styles.code}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  code: {fontFamily: fonts.semiBold, fontSize: 22, letterSpacing: 8},
});
