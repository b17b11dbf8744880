import {setTimeout as sleep} from 'node:timers/promises';
import type {Page, Request} from '@playwright/test';
import {smallPhone} from '../preview/chromium';
import {waitUntil} from '../waitUntil';
import {foreground} from './steps';

const QUIET_MS = 350;
/** Lists load more as they grow, so a picture has to end somewhere. */
const TALLEST = 2000;
/** A calendar scrolls on for years, and needs no more room. */
const ENDLESS = 10_000;

/** Gives a wait that ends once nothing is loading and the page has stopped changing. */
export function watchForCalm(page: Page): () => Promise<unknown> {
  const pending = new Set<Request>();
  page.on('request', request => pending.add(request));
  page.on('requestfinished', request => pending.delete(request));
  page.on('requestfailed', request => pending.delete(request));
  const spinners = page
    .getByRole('progressbar')
    .and(page.locator(':not([aria-valuenow])'));

  return () =>
    waitUntil(async () => {
      const before = await page.content();
      await sleep(QUIET_MS);
      return (
        pending.size + (await spinners.count()) === 0 &&
        before === (await page.content())
      );
    });
}

/** Lengthens the phone until what scrolls is in view, and takes the picture. */
export async function photograph(
  page: Page,
  calm: () => Promise<unknown>,
  path: string,
): Promise<void> {
  const hidden = await foreground(page)
    .locator('div:not([aria-hidden=true] *)')
    .evaluateAll(views =>
      views
        .filter(view => getComputedStyle(view).overflowY === 'auto')
        .map(view => view.scrollHeight - view.clientHeight),
    );
  const {width, height} = smallPhone.viewport;
  await page.setViewportSize({
    width,
    height: Math.min(
      height + Math.max(0, ...hidden.filter(length => length < ENDLESS)),
      TALLEST,
    ),
  });
  await calm();
  await page.screenshot({path});
}
