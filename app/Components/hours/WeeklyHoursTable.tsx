import {WEEKDAYS} from '@sanh/common/directory/hours';
import type {WeeklyHours} from '@sanh/common/directory/models';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {FactRow} from '../display/FactRow';
import {Typography} from '../display/Typography';
import {space} from '../theme/tokens';
import {useHoursText} from './useHoursText';

interface Props {
  hours: readonly WeeklyHours[];
  /** The weekday to stress; 0 is Sunday. */
  today?: number;
  /** Said of an empty week, in place of "No hours yet". */
  emptyLabel?: string;
}

/** Days in a row that keep the same hours share a line. */
export function WeeklyHoursTable({
  hours,
  today,
  emptyLabel,
}: Props): ReactElement {
  const {t} = useTranslation();
  const text = useHoursText();
  if (hours.length === 0) {
    return (
      <Typography tone="muted">
        {emptyLabel ?? t('directory.hours.unset')}
      </Typography>
    );
  }

  const runs: {days: number[]; times: string}[] = [];
  for (const weekday of WEEKDAYS) {
    const times = text.times(hours.find(day => day.weekday === weekday));
    const run = runs[runs.length - 1];
    if (run?.times === times) run.days.push(weekday);
    else runs.push({days: [weekday], times});
  }

  function nameOf(days: number[]): string {
    if (days.length === WEEKDAYS.length) return t('directory.hours.everyDay');
    return days
      .filter((_, index) => index === 0 || index === days.length - 1)
      .map(text.weekday)
      .join(' – ');
  }

  return (
    <View style={styles.table}>
      {runs.map(({days, times}) => (
        <FactRow
          key={days[0]}
          label={nameOf(days)}
          value={times}
          tone={days.some(day => day === today) ? 'primary' : undefined}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  table: {gap: space.sm},
});
