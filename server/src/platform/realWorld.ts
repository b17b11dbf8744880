import {systemClock} from '@sanh/common/rules/dates';
import type {World} from './context';
import {createSmtpMailer} from './delivery/mailer';
import {createGatewaySender} from './delivery/smsSender';
import {createLog} from './log';
import {readSettings, serverSettings, type Environment} from './settings';

export function realWorld(environment: Environment): World {
  const settings = readSettings(serverSettings, environment);
  return {
    settings,
    clock: systemClock,
    log: createLog(settings.LOG_LEVEL),
    mailer: createSmtpMailer(settings.SMTP_URL, settings.MAIL_FROM),
    sms: settings.SMS_GATEWAY_URL
      ? createGatewaySender(
          settings.SMS_GATEWAY_URL,
          settings.SMS_GATEWAY_TOKEN,
        )
      : null,
  };
}
