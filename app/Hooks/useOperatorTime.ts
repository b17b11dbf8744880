import {
  wallClock,
  type IsoDate,
  type WallClock,
} from '@sanh/common/rules/dates';
import {formatDateTime} from '@sanh/common/rules/format';
import {useMemo} from 'react';
import {useAppSelector} from '../Redux/hooks';
import {useServices} from './useServices';

type Instant = string | number;

export interface OperatorTime {
  now: () => WallClock;
  today: () => IsoDate;
  at: (instant: Instant) => WallClock;
  /** `07/01/2027 14:05`. */
  dateTime: (instant: Instant) => string;
}

/** Time in the operator's zone, whatever zone the phone is set to. */
export function useOperatorTime(): OperatorTime {
  const {clock} = useServices();
  const timeZone = useAppSelector(state => state.preferences.timeZone);
  return useMemo(
    () => ({
      now: () => wallClock(clock.now(), timeZone),
      today: () => wallClock(clock.now(), timeZone).date,
      at: instant => wallClock(new Date(instant), timeZone),
      dateTime: instant => formatDateTime(new Date(instant), timeZone),
    }),
    [clock, timeZone],
  );
}
