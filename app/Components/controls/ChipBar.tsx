import type {ReactElement, ReactNode} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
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

/** Reaches past a page's side margins, so that chips scroll off the edge. */
export function ChipBar<Value extends OptionValue>({
  options,
  value,
  onChange,
  label,
  children,
}: Props<Value>): ReactElement {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.bar}
      contentContainerStyle={[styles.chips, styles.margins]}>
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
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  bar: {flexGrow: 0, flexShrink: 0, marginHorizontal: -space.lg},
  margins: {paddingHorizontal: space.lg},
  chips: {flexDirection: 'row', gap: space.sm},
});
