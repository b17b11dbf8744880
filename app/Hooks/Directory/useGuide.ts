import {SECOND, type WallClock} from '@sanh/common/rules/dates';
import {useEffect, useMemo, useState} from 'react';
import type {Coordinates} from '../../Models/Device';
import {createGuide, type Guide} from '../../Services/Directory/guide';
import {useOperatorTime} from '../useOperatorTime';
import {useSavedDirectory} from './useSavedDirectory';

const CLOCK_CHECK_INTERVAL = 5 * SECOND;

/** Reading a zone's clock is slow, so it is done here and not while drawing. */
function useMinute(): WallClock {
  const {now} = useOperatorTime();
  const [minute, setMinute] = useState(now);

  useEffect(() => {
    const timer = setInterval(() => {
      const next = now();
      if (next.time !== minute.time || next.date !== minute.date) {
        setMinute(next);
      }
    }, CLOCK_CHECK_INTERVAL);
    return () => clearInterval(timer);
  }, [now, minute]);
  return minute;
}

/** Nothing while the phone has no directory. */
export function useGuide(position?: Coordinates): Guide | undefined {
  const generation = useSavedDirectory();
  const minute = useMinute();
  return useMemo(
    () => generation && createGuide(generation, minute, position),
    [generation, minute, position],
  );
}
