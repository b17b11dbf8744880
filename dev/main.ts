import {parseArgs} from 'node:util';
import {users} from '@sanh/server/accounts/tables';
import {runCommand, stopRequested} from '@sanh/server/commands/runCommand';
import {openContext} from '@sanh/server/platform/openContext';
import {serve} from '@sanh/server/serve';
import {devDatabaseUrl, ensureDatabase} from './databases';
import {loadDemo} from './demo/loadDemo';
import {devSettings, startDevWorld} from './devWorld';
import testLogins from './logins.json' with {type: 'json'};
import {startLivePreview} from './preview/livePreview';
import {startFinanceSystem} from './standIns/finance/financeSystem';
import {totpCode} from './standIns/authenticator';

await runCommand(async () => {
  const {values: options} = parseArgs({
    options: {directory: {type: 'string'}, empty: {type: 'boolean'}},
  });
  const {
    PORT = '4000',
    PREVIEW_PORT = '5173',
    ENCRYPTION_KEY = devSettings.ENCRYPTION_KEY,
  } = process.env;
  const serverUrl = `http://127.0.0.1:${PORT}`;
  const previewUrl = `http://127.0.0.1:${PREVIEW_PORT}`;

  const DATABASE_URL = devDatabaseUrl();
  await ensureDatabase(DATABASE_URL);
  const finance = await startFinanceSystem();
  const world = await startDevWorld({
    DATABASE_URL,
    ENCRYPTION_KEY,
    PORT,
    PUBLIC_URL: previewUrl,
    PAYMENT_PAGE_URL: finance.pageUrl,
  });
  finance.sanh = {url: serverUrl, clock: world.clock};
  const ctx = await openContext(world);

  if ((await ctx.db.$count(users)) > 0) {
    console.log(
      'The database has data, so none is loaded. For a fresh one, change DATABASE_URL.',
    );
  } else if (!options.empty) {
    console.log('Loading the demo…');
    await loadDemo(ctx, options.directory);
  }

  const accounts = await ctx.db.select({email: users.email}).from(users);
  const logins = testLogins.filter(login =>
    accounts.some(({email}) => email === login.email),
  );
  const preview = await startLivePreview(
    serverUrl,
    Number(PREVIEW_PORT),
    () => ({
      logins: logins.map(({totpSecret, ...login}) => ({
        ...login,
        code: totpCode(totpSecret, world.clock.now()),
      })),
      mail: world.mail.caught,
      sms: world.sms.caught,
    }),
  );
  const server = await serve(ctx);
  console.log(
    `\nSảnh is ready.\n  App and test logins  ${previewUrl}\n  API                  ${serverUrl}/api/v1\n`,
  );
  if (accounts.length === 0) {
    const key = process.env.ENCRYPTION_KEY
      ? ''
      : `ENCRYPTION_KEY=${ENCRYPTION_KEY} `;
    console.log(
      `To invite the first executive:\n  DATABASE_URL='${DATABASE_URL}' ${key}PUBLIC_URL=${previewUrl} SMTP_URL=${world.mail.url} MAIL_FROM=dev@sanh.example npm run executive -- you@sanh.example "Your Name"\n`,
    );
  }

  await stopRequested();
  await Promise.all([preview.close(), finance.stop(), server.stop()]);
  await world.mail.stop();
});
