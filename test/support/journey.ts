import {expect as expectOnPage} from '@playwright/test';
import {inject, test} from 'vitest';
import {servePreview} from '../../dev/preview/builtPreview';
import {launchChromium, smallPhone} from '../../dev/preview/chromium';
import {onComplaint} from '../../dev/preview/onComplaint';
import {openSignedIn} from '../../dev/preview/openSignedIn';
import {printErrors, startTestServer} from './testServer';

const PATIENCE = 30_000;

export const expect = expectOnPage.configure({timeout: PATIENCE});

/**
 * A test in Chromium against its own real server. It fails if the app logs a
 * warning or an error, and leaves a picture in test-results/ when it fails.
 */
export const journey = test.extend({
  /* eslint-disable no-empty-pattern -- Vitest reads a fixture's needs from its pattern. */
  browser: [
    async ({}, use) => {
      const browser = await launchChromium();
      await use(browser);
      await browser.close();
    },
    {scope: 'file'},
  ],

  /** Override to give the server other settings. */
  settings: ({}, use) => use({}),

  async server({settings}, use) {
    const server = await startTestServer(settings);
    await use(server);
    await server.stop();
  },

  /** Opens a fresh install. With `as`, it is signed in as that user and on Home. */
  async openPhone({browser, server, task}, use) {
    const preview = await servePreview(inject('previewFolder'), server.url);
    const pages = [];
    const complaints = [];

    await use(async ({as, language = 'en', ...options} = {}) => {
      const page = await browser.newPage({
        ...smallPhone,
        locale: language,
        ...options,
      });
      pages.push(page);
      page.setDefaultTimeout(PATIENCE);
      onComplaint(page, text => complaints.push(text));
      await (as
        ? openSignedIn(page, preview.url, await as.session(), language)
        : page.goto(preview.url));
      return page;
    });

    const failed = task.result?.state === 'fail';
    if (failed) printErrors(server.logLines);
    for (const [index, page] of pages.entries()) {
      if (failed) {
        await page.screenshot({
          path: `test-results/${task.name.replace(/\W+/g, '-')}-${index + 1}.png`,
        });
      }
      await page.close();
    }
    await preview.stop();
    expect(complaints).toEqual([]);
  },
});

/** Flips one of the dev panel's switches, such as `{offline: true}`. */
export function setSwitches(page, changes) {
  return page.evaluate(
    detail => globalThis.dispatchEvent(new CustomEvent('switches', {detail})),
    changes,
  );
}
