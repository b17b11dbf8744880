import {daysBetween} from '@sanh/common/rules/dates';
import {formatDate} from '@sanh/common/rules/format';
import {useTranslation} from 'react-i18next';
import {useOperatorTime} from './useOperatorTime';

interface RecentTime {
  /** "Today", "Yesterday" or the date. */
  day: (instant: string) => string;
  /** The time if it was today, and otherwise its day. */
  brief: (instant: string) => string;
}

export function useRecentTime(): RecentTime {
  const {t} = useTranslation();
  const {at, today} = useOperatorTime();

  function day(instant: string): string {
    const {date} = at(instant);
    const names = [t('messages.today'), t('messages.yesterday')];
    return names[daysBetween(date, today())] ?? formatDate(date);
  }

  return {
    day,
    brief(instant) {
      const {date, time} = at(instant);
      return date === today() ? time : day(instant);
    },
  };
}
