import type {ReactElement} from 'react';
import type {FieldValues} from 'react-hook-form';
import {StyleSheet, View} from 'react-native';
import {FilterChip} from '../controls/FilterChip';
import type {Option, OptionValue} from '../controls/Option';
import {space} from '../theme/tokens';
import {FieldFrame} from './FieldFrame';
import {listOf, toggled} from './selection';
import {useField, type FieldProps} from './useField';

interface Props<Values extends FieldValues> extends Omit<
  FieldProps<Values>,
  'icon'
> {
  options: readonly Option<OptionValue>[];
  /** The value is a list, and each chip toggles. */
  multiple?: boolean;
}

/** A few options, all in view as chips. */
export function ChoiceField<Values extends FieldValues>(
  props: Props<Values>,
): ReactElement {
  const {options, multiple, label, disabled} = props;
  const field = useField(props);
  const chosen = multiple ? listOf(field.value) : [field.value];
  return (
    <FieldFrame {...field.frame}>
      <View
        role={multiple ? 'group' : 'radiogroup'}
        aria-label={label}
        style={styles.chips}>
        {options.map(option => (
          <FilterChip
            key={String(option.value)}
            role={multiple ? 'checkbox' : 'radio'}
            label={option.label}
            icon={option.icon}
            selected={chosen.includes(option.value)}
            disabled={disabled}
            onPress={() =>
              field.onChange(
                multiple ? toggled(chosen, option.value) : option.value,
              )
            }
          />
        ))}
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  chips: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: space.sm,
    marginVertical: -space.xs,
  },
});
