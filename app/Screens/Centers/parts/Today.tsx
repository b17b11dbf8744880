import {hoursOn, openState, type Schedule} from '@sanh/common/directory/hours';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {FactRow} from '../../../Components/display/FactRow';
import {StatusChip} from '../../../Components/display/StatusChip';
import {Callout} from '../../../Components/feedback/Callout';
import {useHoursText} from '../../../Components/hours/useHoursText';
import type {Guide} from '../../../Services/Directory/guide';
import {dotted, useWording} from './useWording';

interface Props {
  guide: Guide;
  schedule: Schedule;
}

/** Whether a place is open, today's hours, and why if they are special. */
export function Today({guide, schedule}: Props): ReactElement {
  const {t} = useTranslation();
  const text = useHoursText();
  const status = useWording(guide).status(openState(schedule, guide.now));
  const today = hoursOn(schedule, guide.now.date);

  return (
    <>
      {status && (
        <StatusChip
          icon="clock-outline"
          tone={status.tone}
          label={dotted(status.word, status.detail)}
        />
      )}
      {today && (
        <FactRow
          label={t('search.hours.today')}
          value={text.times(today.times)}
        />
      )}
      {today?.note !== undefined && (
        <Callout
          tone="warning"
          icon="calendar-star"
          message={dotted(t('search.hours.specialToday'), today.note)}
        />
      )}
    </>
  );
}
