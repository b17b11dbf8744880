import type {ReactElement, Ref} from 'react';
import {StyleSheet, TextInput, type TextInputProps} from 'react-native';
import {fonts} from '../theme/fonts';
import {usePalette} from '../theme/palette';
import {TARGET} from '../theme/tokens';

interface Props extends TextInputProps {
  ref?: Ref<TextInput>;
}

/** The text of an input. The box around it shows the focus. */
export function BareInput({style, ...input}: Props): ReactElement {
  const palette = usePalette();
  return (
    <TextInput
      placeholderTextColor={palette.muted}
      cursorColor={palette.primary}
      {...input}
      style={[styles.input, {color: palette.text}, style]}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TARGET,
    padding: 0,
    fontFamily: fonts.regular,
    fontSize: 16,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
