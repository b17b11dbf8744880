import type {Center, SpecialHours} from '@sanh/common/directory/models';
import {addDays, daysBetween} from '@sanh/common/rules/dates';
import {formatDate} from '@sanh/common/rules/format';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {LinkRow} from '../../../Components/controls/LinkRow';
import {Typography} from '../../../Components/display/Typography';
import {useHoursText} from '../../../Components/hours/useHoursText';
import {Panel} from '../../../Components/layout/Panel';
import {Section} from '../../../Components/layout/Section';
import {useOperatorTime} from '../../../Hooks/useOperatorTime';
import {SpecialDaySheet} from './SpecialDaySheet';

interface Props {
  center: Center;
}

export function SpecialDaysSection({center}: Props): ReactElement {
  const {t} = useTranslation();
  const text = useHoursText();
  const [editing, setEditing] = useState<{day?: SpecialHours}>();
  // Hours that began yesterday may run past midnight. Older days are dropped at the next save.
  const yesterday = addDays(useOperatorTime().today(), -1);
  const days = center.specialHours
    .filter(day => day.date >= yesterday)
    .sort((a, b) => daysBetween(b.date, a.date));

  return (
    <Section
      title={t('directory.special.title')}
      action={{
        icon: 'plus',
        label: t('directory.special.add'),
        onPress: () => setEditing({}),
      }}>
      {days.length === 0 ? (
        <Typography tone="muted">{t('directory.special.none')}</Typography>
      ) : (
        <Panel divided>
          {days.map(day => (
            <LinkRow
              key={day.date}
              icon="calendar-star"
              label={`${formatDate(day.date)} · ${text.times(day)}`}
              hint={day.note}
              onPress={() => setEditing({day})}
            />
          ))}
        </Panel>
      )}
      {editing && (
        <SpecialDaySheet
          centerId={center.id}
          day={editing.day}
          others={days.filter(day => day.date !== editing.day?.date)}
          onClose={() => setEditing(undefined)}
        />
      )}
    </Section>
  );
}
