import type {Page} from '@playwright/test';

// The browser itself reports every refused request, which scripts often cause on purpose.
const NETWORK_NOISE = /^(Failed to load resource|WebSocket connection to)/;

/** Reports each warning and error that the app logs or throws. */
export function onComplaint(page: Page, report: (text: string) => void): void {
  page.on('pageerror', error => report(error.stack ?? error.message));
  page.on('console', message => {
    const serious = ['warning', 'error'].includes(message.type());
    if (serious && !NETWORK_NOISE.test(message.text())) report(message.text());
  });
}
