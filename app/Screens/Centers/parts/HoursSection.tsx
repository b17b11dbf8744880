import type {Schedule} from '@sanh/common/directory/hours';
import {weekdayOf} from '@sanh/common/rules/dates';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {DetailLines} from '../../../Components/display/DetailLines';
import {FactRow} from '../../../Components/display/FactRow';
import {Typography} from '../../../Components/display/Typography';
import {useHoursText} from '../../../Components/hours/useHoursText';
import {WeeklyHoursTable} from '../../../Components/hours/WeeklyHoursTable';
import {Panel} from '../../../Components/layout/Panel';
import {Section} from '../../../Components/layout/Section';
import {useFormat} from '../../../Locales/useFormat';
import type {Guide} from '../../../Services/Directory/guide';

interface Props {
  guide: Guide;
  schedule: Schedule;
}

const MOST_SPECIAL_DAYS = 10;

/** The usual week, and the special days to come. */
export function HoursSection({guide: {now}, schedule}: Props): ReactElement {
  const {t} = useTranslation();
  const format = useFormat();
  const text = useHoursText();
  const isSpecialToday = schedule.specialHours.some(
    ({date}) => date === now.date,
  );
  const coming = schedule.specialHours
    .filter(({date}) => date > now.date)
    .sort((a, b) => (a.date < b.date ? -1 : 1))
    .slice(0, MOST_SPECIAL_DAYS);

  return (
    <Section title={t('search.hours.title')}>
      <Panel>
        <WeeklyHoursTable
          hours={schedule.hours}
          today={isSpecialToday ? undefined : weekdayOf(now.date)}
        />
      </Panel>
      {coming.length > 0 && (
        <Panel>
          <Typography variant="strong">{t('search.hours.special')}</Typography>
          {coming.map(day => (
            <View key={day.date}>
              <FactRow
                label={`${text.weekday(weekdayOf(day.date))}, ${format.date(day.date)}`}
                value={text.times(day)}
              />
              <DetailLines lines={[day.note]} />
            </View>
          ))}
        </Panel>
      )}
    </Section>
  );
}
