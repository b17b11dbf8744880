import {useState, type ReactElement} from 'react';
import type {FieldValues} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import type {OptionValue} from '../controls/Option';
import {PickBox} from './PickBox';
import {PickSheet, type OptionSource} from './PickSheet';
import {listOf, toggled} from './selection';
import {useField, type FieldProps} from './useField';
import {useOptionLabels} from './useOptionLabels';

interface Props<Values extends FieldValues>
  extends FieldProps<Values>, OptionSource<OptionValue> {
  /** Shown while nothing is chosen. */
  placeholder?: string;
}

export function MultiPickField<Values extends FieldValues>(
  props: Props<Values>,
): ReactElement {
  const {t} = useTranslation();
  const field = useField(props);
  const labels = useOptionLabels(props.options);
  const [open, setOpen] = useState(false);
  const chosen = listOf(field.value);
  const text = chosen.every(value => labels.has(value))
    ? chosen.map(value => labels.get(value)).join(', ')
    : t('general.chosen', {total: chosen.length});

  return (
    <>
      <PickBox
        {...props}
        field={field}
        text={text}
        open={open}
        onOpen={() => setOpen(true)}
      />
      <PickSheet
        {...props}
        multiple
        visible={open}
        title={props.label}
        selected={chosen}
        onPick={value => field.onChange(toggled(chosen, value))}
        onClose={() => setOpen(false)}
      />
    </>
  );
}
