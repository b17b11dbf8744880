import NetInfo from '@react-native-community/netinfo';
import {AppState} from 'react-native';
import type {Connectivity} from '../../Models/Device';

/** Online means that our own server answers, whatever the rest of the net does. */
export function createConnectivity(serverUrl: string): Connectivity {
  NetInfo.configure({
    reachabilityUrl: `${serverUrl}/health`,
    reachabilityTest: response => Promise.resolve(response.ok),
    // Otherwise Android skips the probe and reports the system's own verdict.
    useNativeReachability: false,
  });

  return {
    subscribe(listener) {
      let reported: boolean | undefined;
      const leaveNetInfo = NetInfo.addEventListener(state => {
        // Null stands for a probe that has not been answered yet.
        const online =
          state.isConnected !== false &&
          (state.isInternetReachable ?? reported ?? true);
        if (online === reported) return;
        reported = online;
        listener(online);
      });
      // iOS tells an app in the background of no change.
      const waking = AppState.addEventListener('change', appState => {
        if (appState === 'active') void NetInfo.refresh();
      });
      return () => {
        leaveNetInfo();
        waking.remove();
      };
    },
  };
}
