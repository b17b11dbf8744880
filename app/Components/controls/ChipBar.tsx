import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {Shelf} from '../layout/Shelf';
import {space} from '../theme/tokens';
import {FilterChip} from './FilterChip';
import type {Option, OptionValue} from './Option';

interface Props<Value extends OptionValue> {
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: NoInfer<Value>) => void;
  /** What is being chosen, for screen readers. */
  label?: string;
  /** Other FilterChips, which scroll along ahead of the options. */
  children?: ReactNode;
}

export function ChipBar<Value extends OptionValue>({
  options,
  value,
  onChange,
  label,
  children,
}: Props<Value>): ReactElement {
  return (
    <Shelf>
      {children}
      <View role="radiogroup" aria-label={label} style={styles.chips}>
        {options.map(option => (
          <FilterChip
            key={String(option.value)}
            role="radio"
            label={option.label}
            icon={option.icon}
            selected={option.value === value}
            onPress={() => onChange(option.value)}
          />
        ))}
      </View>
    </Shelf>
  );
}

const styles = StyleSheet.create({
  chips: {flexDirection: 'row', gap: space.sm},
});
