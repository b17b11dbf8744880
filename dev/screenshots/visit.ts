import type {Browser} from '@playwright/test';
import type {Language} from '@sanh/common/accounts/models';
import {startSignIn} from '@sanh/server/accounts/sessions/signIns';
import {users} from '@sanh/server/accounts/tables';
import type {Context} from '@sanh/server/platform/context';
import {found} from '@sanh/server/platform/errors';
import {eq} from 'drizzle-orm';
import {createTranslator} from '../../app/Locales/translator';
import {smallPhone} from '../preview/chromium';
import {onComplaint} from '../preview/onComplaint';
import {openSignedIn} from '../preview/openSignedIn';
import {photograph, watchForCalm} from './camera';
import {tap} from './steps';
import type {Stop, Visitor} from './Stop';

export interface Visit {
  stop: Stop;
  visitor: Visitor;
  language: Language;
  colorScheme: 'light' | 'dark';
  path: string;
}

/** Walks a fresh install to a stop and photographs it. Gives what went wrong. */
export async function visit(
  ctx: Context,
  browser: Browser,
  previewUrl: string,
  {stop, visitor, language, colorScheme, path}: Visit,
): Promise<string[]> {
  const page = await browser.newPage({
    ...smallPhone,
    locale: language,
    colorScheme,
  });
  const problems: string[] = [];
  onComplaint(page, text => problems.push(text));
  const calm = watchForCalm(page);
  const {t} = createTranslator(language);

  async function launch(): Promise<unknown> {
    if (visitor === 'signedOut') return page.goto(previewUrl);
    const user = found(
      await ctx.db
        .select()
        .from(users)
        .where(eq(users.email, `${visitor}@sanh.example`)),
    );
    return openSignedIn(
      page,
      previewUrl,
      await startSignIn(ctx, user),
      language,
    );
  }

  try {
    for (const step of [launch, ...stop.steps]) {
      await (typeof step === 'string' ? tap(step) : step)(page, t);
      await calm();
    }
    await photograph(page, calm, path);
  } catch (error) {
    problems.push(String(error));
    await page.screenshot({path});
  }
  await page.close();
  return problems;
}
