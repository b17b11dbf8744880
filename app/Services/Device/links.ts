import {Linking} from 'react-native';
import type {Links} from '../../Models/Device';

export function createLinks(): Links {
  // The system reports the link that launched the app for as long as it runs.
  let launchReported = false;

  return {
    subscribe(listener) {
      if (!launchReported) {
        void Linking.getInitialURL().then(url => url && listener(url));
      }
      launchReported = true;
      const subscription = Linking.addEventListener('url', ({url}) =>
        listener(url),
      );
      return () => subscription.remove();
    },
    open: url => Linking.openURL(url),
  };
}
