import type {World} from '@sanh/server/platform/context';
import {realWorld} from '@sanh/server/platform/realWorld';
import type {Environment} from '@sanh/server/platform/settings';
import {startMailCatcher, type MailCatcher} from './standIns/mailCatcher';
import {MovableClock} from './standIns/movableClock';
import {SmsCatcher} from './standIns/smsCatcher';

/** Public values, which guard nothing. */
export const devSettings = {
  ENCRYPTION_KEY: Buffer.from('sanh development key, not secret').toString(
    'base64',
  ),
  INTEGRATION_KEY: 'sanh development integration key, not secret',
  PUBLIC_URL: 'http://127.0.0.1',
  MAIL_FROM: 'Sảnh <no-reply@sanh.example>',
  REQUESTS_PER_MINUTE: '10000000',
  LOG_LEVEL: 'warn',
} satisfies Environment;

/** A schedule for a server whose daily job is run by hand. */
export const NEVER = '0 0 31 2 *';

export interface DevWorld extends World {
  clock: MovableClock;
  sms: SmsCatcher;
  mail: MailCatcher;
}

/** The server's world with mail and SMS caught on this machine. */
export async function startDevWorld(
  environment: Environment,
): Promise<DevWorld> {
  const mail = await startMailCatcher();
  return {
    ...realWorld({...devSettings, ...environment, SMTP_URL: mail.url}),
    clock: new MovableClock(),
    sms: new SmsCatcher(),
    mail,
  };
}
