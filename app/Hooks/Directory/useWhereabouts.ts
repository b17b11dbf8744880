import {useMemo, useState} from 'react';
import type {Coordinates} from '../../Models/Device';
import {useDevice} from '../useServices';

interface Fix {
  position?: Coordinates;
  locating?: boolean;
  problem?: 'denied' | 'failed';
}

export interface Whereabouts extends Fix {
  /** Asks for permission, if need be, and for the position. */
  locate: () => Promise<void>;
  forget: () => void;
}

/** The position stays on the screen that asked for it: it is neither saved nor sent. */
export function useWhereabouts(): Whereabouts {
  const device = useDevice();
  const [fix, setFix] = useState<Fix>({});

  return useMemo(
    () => ({
      ...fix,
      forget: () => setFix({}),
      async locate() {
        setFix({locating: true});
        try {
          const answer = await device.locate();
          if (answer.outcome === 'granted') setFix({position: answer.value});
          else setFix(answer.outcome === 'denied' ? {problem: 'denied'} : {});
        } catch {
          setFix({problem: 'failed'});
        }
      },
    }),
    [device, fix],
  );
}
