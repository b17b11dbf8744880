import type {Language, Role} from '@sanh/common/accounts/models';
import {wallClock, type Clock, type IsoDate} from '@sanh/common/rules/dates';
import type {Pool} from 'pg';
import type {Logger} from 'pino';
import type {Database} from './database/connection';
import type {Mailer} from './delivery/mailer';
import type {SmsSender} from './delivery/smsSender';
import type {Settings} from './settings';
import type {Vault} from './vault';

/** What an entry point hands in. */
export interface World {
  settings: Settings;
  clock: Clock;
  log: Logger;
  mailer: Mailer;
  /** Null when the operator has no SMS gateway. */
  sms: SmsSender | null;
}

/** The signed-in user, as read from the database for this request. */
export interface Viewer {
  id: string;
  signInId: string;
  role: Role;
  tenantId: string | null;
  centerIds: string[];
  language: Language;
}

/** The first argument of every use case. */
export interface Context extends World {
  pool: Pool;
  db: Database;
  vault: Vault;
  /** Absent in jobs, commands and the calls of the operator's systems. */
  viewer?: Viewer;
  ip?: string;
}

export interface UserContext extends Context {
  viewer: Viewer;
}

/** The date in the operator's zone. */
export function today({clock, settings}: World): IsoDate {
  return wallClock(clock.now(), settings.TIME_ZONE).date;
}
