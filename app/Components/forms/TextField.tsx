import {useState, type ReactElement} from 'react';
import type {FieldValues} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {InputField, type InputOptions} from './InputField';
import {useField, type FieldProps} from './useField';

interface Props<Values extends FieldValues>
  extends FieldProps<Values>, InputOptions {
  /** Hides the text, with a button that reveals it. */
  secret?: boolean;
}

/** Holds text exactly as typed: rewriting it would break Telex composition. */
export function TextField<Values extends FieldValues>(
  props: Props<Values>,
): ReactElement {
  const {form, name, label, hint, optional, secret, onChangeText, ...input} =
    props;
  const {t} = useTranslation();
  const field = useField(props);
  const [revealed, setRevealed] = useState(false);

  const secrecy: InputOptions = {
    secureTextEntry: !revealed,
    autoCapitalize: 'none',
    autoCorrect: false,
    button: {
      icon: revealed ? 'eye-off-outline' : 'eye-outline',
      label: t(revealed ? 'general.conceal' : 'general.reveal'),
      onPress: () => setRevealed(!revealed),
    },
  };

  return (
    <InputField
      {...(secret && secrecy)}
      {...input}
      field={field}
      value={typeof field.value === 'string' ? field.value : ''}
      onChangeText={text => {
        field.onChange(text);
        onChangeText?.(text);
      }}
    />
  );
}
