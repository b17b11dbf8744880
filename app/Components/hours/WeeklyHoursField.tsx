import type {WeeklyHours} from '@sanh/common/directory/models';
import {useState, type ReactElement} from 'react';
import {useWatch, type FieldValues} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {FilterChip} from '../controls/FilterChip';
import {SwitchRow} from '../controls/SwitchRow';
import {FieldFrame} from '../forms/FieldFrame';
import {useField, type FieldProps} from '../forms/useField';
import {space} from '../theme/tokens';
import {TimesInput} from './TimesInput';
import {
  daysOf,
  readWeek,
  toTypedWeek,
  withDay,
  type TypedWeek,
} from './typedWeek';
import {useHoursText} from './useHoursText';

interface Props<Values extends FieldValues> extends Omit<
  FieldProps<Values>,
  'icon' | 'disabled'
> {
  /** What an empty week means here, in place of "No hours yet". */
  emptyLabel?: string;
}

const MODES = ['unset', 'same', 'byDay'] as const;

/** Its value is what `weeklyHoursInput` takes. */
export function WeeklyHoursField<Values extends FieldValues>(
  props: Props<Values>,
): ReactElement {
  const {t} = useTranslation();
  const text = useHoursText();
  const value: WeeklyHours[] =
    useWatch({control: props.form.control, name: props.name}) ?? [];
  const [typed, setTyped] = useState<TypedWeek>();

  // A value that came from elsewhere, such as a reset, replaces what was typed.
  const week =
    typed && JSON.stringify(readWeek(typed).hours) === JSON.stringify(value)
      ? typed
      : toTypedWeek(value);
  const field = useField(
    props,
    readWeek(week).isReadable ? undefined : 'invalid_time',
  );
  const checked = !!field.frame.error;

  function change(next: TypedWeek): void {
    setTyped(next);
    field.onChange(readWeek(next).hours);
  }

  return (
    <FieldFrame {...field.frame}>
      <View role="radiogroup" aria-label={props.label} style={styles.modes}>
        {MODES.map(mode => (
          <FilterChip
            key={mode}
            role="radio"
            label={
              (mode === 'unset' && props.emptyLabel) ||
              t(`directory.hours.${mode}`)
            }
            selected={week.mode === mode}
            onPress={() => change({...week, mode})}
          />
        ))}
      </View>
      {week.mode === 'same' && (
        <TimesInput
          label={t('directory.hours.everyDay')}
          times={week.everyDay}
          checked={checked}
          onChange={everyDay => change({...week, everyDay})}
        />
      )}
      {week.mode === 'byDay' &&
        daysOf(week).map(day => (
          <View key={day.weekday}>
            <SwitchRow
              label={text.weekday(day.weekday)}
              hint={day.isOpen ? undefined : t('directory.hours.closed')}
              value={day.isOpen}
              onChange={isOpen => change(withDay(week, {...day, isOpen}))}
            />
            {day.isOpen && (
              <TimesInput
                label={text.weekday(day.weekday)}
                times={day}
                checked={checked}
                onChange={times => change(withDay(week, {...day, ...times}))}
              />
            )}
          </View>
        ))}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  modes: {flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm},
});
