import {fileURLToPath} from 'node:url';
import type {Locator, Page} from '@playwright/test';
import type {ParseKeys, TFunction} from 'i18next';

export type Gesture = (page: Page, t: TFunction) => Promise<unknown>;

/** A bare key taps the control that shows its text. */
export type Step = ParseKeys | Gesture;

const CONTROLS = ['button', 'tab', 'link', 'radio', 'checkbox'] as const;

/** The topmost sheet or question, or else the whole app. */
export function foreground(page: Page): Locator {
  return page.locator('body, [role=dialog], [role=alertdialog]').last();
}

function controls(page: Page, name?: string): Locator {
  return CONTROLS.map(role =>
    foreground(page).getByRole(role, {name, exact: true}),
  ).reduce((all, more) => all.or(more));
}

function showing(page: Page, text: string): Locator {
  return controls(page).filter({has: page.getByText(text, {exact: true})});
}

export function tap(key: ParseKeys): Gesture {
  return (page, t) =>
    controls(page, t(key))
      .or(showing(page, t(key)))
      .first()
      .click();
}

/** Taps the first card with this status, not the filter of the same name. */
export function card(status: ParseKeys): Gesture {
  return (page, t) =>
    showing(page, t(status)).and(page.getByRole('button')).first().click();
}

/** Taps the first control that mentions this piece of the demo's data. */
export function named(hasText: string): Gesture {
  return page => controls(page).filter({hasText}).first().click();
}

export function enter(label: ParseKeys, text: string): Gesture {
  return (page, t) =>
    foreground(page).getByLabel(t(label), {exact: true}).last().fill(text);
}

export function attach(button: ParseKeys, file: URL): Gesture {
  return async (page, t) => {
    const [chooser] = await Promise.all([
      page.waitForEvent('filechooser'),
      tap(button)(page, t),
    ]);
    await chooser.setFiles(fileURLToPath(file));
  };
}

export const scrollToEnd: Gesture = page =>
  page
    .getByTestId('pdf-pages')
    .locator('canvas')
    .last()
    .scrollIntoViewIfNeeded();

export const goOffline: Gesture = page =>
  page.evaluate(() =>
    dispatchEvent(new CustomEvent('switches', {detail: {offline: true}})),
  );

export const failServer: Gesture = page =>
  page.route('**/api/**', route =>
    route.fulfill({status: 500, json: {code: 'internal', message: 'Failed'}}),
  );
