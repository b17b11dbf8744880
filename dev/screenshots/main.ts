import {rm} from 'node:fs/promises';
import {parseArgs} from 'node:util';
import {language as languages, role} from '@sanh/common/accounts/models';
import type {Context} from '@sanh/server/platform/context';
import {loadDemo} from '../demo/loadDemo';
import {buildPreview, servePreview} from '../preview/builtPreview';
import {launchChromium} from '../preview/chromium';
import {withScratchServer} from '../scratchServer';
import {startFinanceSystem} from '../standIns/finance/financeSystem';
import type {Visitor} from './Stop';
import {tour} from './tour';
import {visit, type Visit} from './visit';

const {values: options} = parseArgs({
  options: {
    role: {type: 'string', multiple: true},
    language: {type: 'string', multiple: true},
    name: {type: 'string', multiple: true},
    dark: {type: 'boolean'},
  },
});

/** In turn, since choosing a language changes it on all of a user's phones. */
function visitsOf(visitor: Visitor): Visit[] {
  const suffix = options.dark ? '.dark.png' : '.png';
  const stops = Object.entries(tour).filter(
    ([name, stop]) =>
      stop.visitors.includes(visitor) &&
      (options.name?.some(part => name.includes(part)) ?? true),
  );
  return languages.options
    .filter(language => options.language?.includes(language) ?? true)
    .flatMap(language =>
      stops.map(([name, stop]) => ({
        stop,
        visitor,
        language,
        colorScheme: options.dark ? 'dark' : 'light',
        path: `screenshots/${language}/${visitor}/${name}${suffix}`,
      })),
    );
}

const rounds = (['signedOut', ...role.options] as const)
  .filter(visitor => options.role?.includes(visitor) ?? true)
  .map(visitsOf);
if (rounds.flat().length === 0) {
  throw new Error('No screen matches that --role, --language and --name.');
}

const build = await buildPreview('development');
const browser = await launchChromium();
const finance = await startFinanceSystem();

async function takeTour(ctx: Context, url: string): Promise<void> {
  finance.sanh = {url, clock: ctx.clock};
  await loadDemo(ctx);
  const preview = await servePreview(build, url);
  await Promise.all(
    rounds.map(async visits => {
      for (const next of visits) {
        const problems = await visit(ctx, browser, preview.url, next);
        console.log([next.path, ...problems].join('\n  ✗ '));
        if (problems.length > 0) process.exitCode = 1;
      }
    }),
  ).finally(() => preview.stop());
}

try {
  await withScratchServer({PAYMENT_PAGE_URL: finance.pageUrl}, takeTour);
} finally {
  await Promise.all([
    browser.close(),
    finance.stop(),
    rm(build, {recursive: true}),
  ]);
}
