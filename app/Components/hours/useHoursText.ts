import {endsNextDay, type Times} from '@sanh/common/directory/hours';
import {useTranslation} from 'react-i18next';

interface HoursText {
  /** 0 is Sunday. */
  weekday: (weekday: number) => string;
  /** Without times, the day is closed. */
  times: (times?: Partial<Times> | null) => string;
}

const WEEKDAY_KEYS = [
  'sunday',
  'monday',
  'tuesday',
  'wednesday',
  'thursday',
  'friday',
  'saturday',
] as const;

export function useHoursText(): HoursText {
  const {t} = useTranslation();
  return {
    weekday: weekday =>
      t(`directory.hours.${WEEKDAY_KEYS[weekday] ?? 'sunday'}`),
    times(times) {
      const {open, close} = times ?? {};
      if (!open || !close) return t('directory.hours.closed');
      if (open === close) return t('directory.hours.allDay');
      if (close === '00:00') return `${open} – 24:00`;
      return endsNextDay({open, close})
        ? t('directory.hours.overnight', {open, close})
        : `${open} – ${close}`;
    },
  };
}
