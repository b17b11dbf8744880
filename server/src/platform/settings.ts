import {DEFAULT_TIME_ZONE, wallClock} from '@sanh/common/rules/dates';
import {parseCrontab} from 'graphile-worker';
import {z} from 'zod';
import {OperatorError} from './errors';

function address(protocol: RegExp, example: string): z.ZodURL {
  return z.url({protocol, error: `must be an address such as ${example}`});
}

function commaList<Item>(
  item: z.ZodType<Item, string>,
): z.ZodType<Item[], string | undefined> {
  return z
    .string()
    .default('')
    .transform(list => list.split(/[\s,]+/).filter(Boolean))
    .pipe(z.array(item));
}

function acceptedBy(
  parse: (value: string) => unknown,
): (value: string) => boolean {
  return value => {
    try {
      parse(value);
      return true;
    } catch {
      return false;
    }
  };
}

const secureAddress = address(/^https?$/, 'https://host.example').regex(
  /^(https:|http:\/\/(localhost|127\.0\.0\.1)(:\d+)?(\/|$))/,
  'must use https, unless it is on this machine',
);

const key = z
  .string()
  .regex(
    /^[A-Za-z0-9+/]{43}=$/,
    'must be 32 bytes in base64: openssl rand -base64 32',
  )
  .transform(text => Buffer.from(text, 'base64'));

/** All that a command needs in order to read or write what is stored. */
export const storageSettings = z.object({
  DATABASE_URL: address(
    /^postgres(ql)?$/,
    'postgres://user:password@host/sanh',
  ),
  ENCRYPTION_KEY: key,
  RETIRED_ENCRYPTION_KEYS: commaList(key),
});
export type StorageSettings = z.infer<typeof storageSettings>;

export const serverSettings = storageSettings
  .extend({
    PUBLIC_URL: secureAddress.transform(url => url.replace(/\/+$/, '')),
    SMTP_URL: address(/^smtps?$/, 'smtps://user:password@host'),
    MAIL_FROM: z.string().regex(/\S@\S/, 'must hold an e-mail address'),
    HOST: z
      .union([z.ipv4(), z.ipv6()], 'must be an IP address')
      .default('127.0.0.1'),
    PORT: z.coerce
      .number('must be a port number')
      .int()
      .min(0)
      .max(65_535)
      .default(4000),
    TRUSTED_PROXIES: commaList(
      z.union(
        [z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()],
        'must list IP addresses or ranges',
      ),
    ),
    REQUESTS_PER_MINUTE: z.coerce
      .number('must be a number')
      .int()
      .min(1)
      .default(600),
    TIME_ZONE: z
      .string()
      .refine(
        acceptedBy(zone => wallClock(new Date(0), zone)),
        `must be a zone such as ${DEFAULT_TIME_ZONE}`,
      )
      .default(DEFAULT_TIME_ZONE),
    // Hourly, so that it follows midnight in any zone and makes up for downtime.
    DAILY_JOB_CRON: z
      .string()
      .refine(
        acceptedBy(times => parseCrontab(`${times} daily`)),
        'must be a cron schedule such as 5 * * * *',
      )
      .default('5 * * * *'),
    SMS_GATEWAY_URL: secureAddress.optional(),
    SMS_GATEWAY_TOKEN: z.string().optional(),
    EMAIL_CODES: z.stringbool('must be true or false').default(false),
    INTEGRATION_KEY: z
      .string()
      .min(32, 'must be at least 32 characters long')
      .optional(),
    PAYMENT_PAGE_URL: secureAddress.optional(),
    PAYMENT_ORIGINS: commaList(secureAddress),
    LOG_LEVEL: z
      .enum(['debug', 'info', 'warn', 'error', 'silent'])
      .default('info'),
  })
  .refine(settings => !settings.PAYMENT_PAGE_URL || settings.INTEGRATION_KEY, {
    path: ['PAYMENT_PAGE_URL'],
    error: 'needs INTEGRATION_KEY, with which payments are confirmed',
  });
export type Settings = z.infer<typeof serverSettings>;

export type Environment = Record<string, string | undefined>;

/** Names each missing or bad setting, and never repeats its value. */
export function readSettings<Value>(
  schema: z.ZodType<Value>,
  environment: Environment,
): Value {
  const given = Object.fromEntries(
    Object.entries(environment).map(([name, value]) => [
      name,
      value?.trim() || undefined,
    ]),
  );
  const result = schema.safeParse(given);
  if (result.success) return result.data;

  const complaints = result.error.issues.map(({path, message}) => {
    const name = String(path[0]);
    return `${name} ${given[name] ? message : 'is not set'}`;
  });
  throw new OperatorError([...new Set(complaints)].join('\n'));
}
