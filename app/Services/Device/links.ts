import {Linking} from 'react-native';
import type {Links} from '../../Models/Device';

export function createLinks(): Links {
  // The system repeats the link that launched the app. Android can launch it
  // again, with another link, while this code is still running.
  let launchLink: string | undefined;

  return {
    subscribe(listener) {
      void Linking.getInitialURL().then(url => {
        if (!url || url === launchLink) return;
        launchLink = url;
        listener(url);
      });
      const subscription = Linking.addEventListener('url', ({url}) =>
        listener(url),
      );
      return () => subscription.remove();
    },
    open: url => Linking.openURL(url),
  };
}
