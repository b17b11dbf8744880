import type {Page} from '@playwright/test';
import type {Language} from '@sanh/common/accounts/models';
import type {Session} from '@sanh/common/accounts/sessionEndpoints';
import {shell} from '../../app/Locales/en/shell';
import {
  keystoreKey,
  type SavedSignIn,
} from '../../app/Services/Session/UserSession';
import {PREFIX} from '../standIns/browser/secureStore';

/** Opens a fresh install on Home, sparing a script the sign-in screens. */
export async function openSignedIn(
  page: Page,
  previewUrl: string,
  {user, accessToken, refreshToken}: Session,
  language: Language,
): Promise<void> {
  const signIn: SavedSignIn = {
    user,
    tokens: {accessToken, refreshToken},
    lastTouchAt: Date.now(),
  };
  await page.goto(`${previewUrl}/health`);
  await page.evaluate(({key, value}) => localStorage.setItem(key, value), {
    key: PREFIX + keystoreKey({serverUrl: previewUrl}),
    value: JSON.stringify(signIn),
  });
  await page.goto(previewUrl);
  await page.getByText(shell.languages[language]).click();
  await page.getByRole('tablist').first().waitFor();
}
