import {useContext, useEffect, useState, type ReactElement} from 'react';
import {Keyboard, StyleSheet, View, type TextInputProps} from 'react-native';
import type {Action} from '../controls/Action';
import {BareInput} from '../controls/BareInput';
import {HeaderAction} from '../controls/HeaderAction';
import type {GlyphName} from '../display/Glyph';
import {Typography} from '../display/Typography';
import {RevealContext} from '../layout/ScrollBody';
import {space} from '../theme/tokens';
import {FieldBox} from './FieldBox';
import {FieldFrame} from './FieldFrame';
import type {Field} from './useField';

export interface InputOptions extends Omit<
  TextInputProps,
  'value' | 'defaultValue' | 'onFocus' | 'onBlur'
> {
  /** Shown after the text: `VND`, `m²`. */
  unit?: string;
  /** An icon button at the end of the box. */
  button?: Action & {icon: GlyphName};
}

interface Props extends InputOptions {
  field: Field;
  value: string;
  icon?: GlyphName;
  disabled?: boolean;
  onBlur?: () => void;
}

/** How every field that is typed into is drawn. */
export function InputField({
  field,
  icon,
  unit,
  button,
  disabled,
  onBlur,
  style,
  ...input
}: Props): ReactElement {
  const [focused, setFocused] = useState(false);
  const scrollTo = useContext(RevealContext);
  const {ref, label, hint, error} = field.frame;

  // iOS scrolls only a single-line input clear of the keyboard.
  useEffect(() => {
    if (!focused || !input.multiline) return;
    const shown = Keyboard.addListener('keyboardDidShow', () => {
      if (ref.current) scrollTo?.(ref.current);
    });
    return () => shown.remove();
  }, [focused, input.multiline, ref, scrollTo]);

  return (
    <FieldFrame {...field.frame}>
      <FieldBox
        icon={icon}
        invalid={!!error}
        focused={focused}
        dimmed={disabled}>
        <BareInput
          ref={field.inputRef}
          aria-label={label}
          aria-invalid={!!error}
          accessibilityHint={error ?? hint}
          readOnly={disabled}
          {...input}
          onFocus={() => setFocused(true)}
          onBlur={() => {
            setFocused(false);
            onBlur?.();
          }}
          style={[input.multiline && styles.multiline, style]}
        />
        {!!unit && (
          <Typography variant="label" tone="muted">
            {unit}
          </Typography>
        )}
        {button && (
          <View style={styles.button}>
            <HeaderAction {...button} disabled={disabled} />
          </View>
        )}
      </FieldBox>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  multiline: {
    minHeight: 120,
    maxHeight: 240,
    paddingTop: space.md,
    paddingBottom: space.md,
    lineHeight: 24,
    textAlignVertical: 'top',
  },
  button: {marginHorizontal: -space.md},
});
