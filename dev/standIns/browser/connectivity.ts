import type {Connectivity} from '../../../app/Models/Device';
import {switches} from '../switches';

export const connectivity: Connectivity = {
  subscribe(listener) {
    let reported: boolean | undefined;
    const report = (): void => {
      const online = navigator.onLine && !switches.get().offline;
      if (online === reported) return;
      reported = online;
      listener(online);
    };

    const firstReport = setTimeout(report);
    const leaveSwitches = switches.subscribe(report);
    addEventListener('online', report);
    addEventListener('offline', report);
    return () => {
      clearTimeout(firstReport);
      leaveSwitches();
      removeEventListener('online', report);
      removeEventListener('offline', report);
    };
  },
};
