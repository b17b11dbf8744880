import type {Links} from '../../../app/Models/Device';

/** Setting the page's hash to a link, `#sanh://…`, acts as a tap on it. */
export const links: Links = {
  subscribe(listener) {
    const report = (): void => listener(location.hash.slice(1));
    addEventListener('hashchange', report);
    return () => removeEventListener('hashchange', report);
  },
  open: () => Promise.reject(new Error('No other app is installed')),
};
