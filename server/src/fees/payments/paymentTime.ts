import {HOUR, later, MINUTE, wallClock} from '@sanh/common/rules/dates';
import {today, type Context} from '../../platform/context';
import {fieldError} from '../../platform/errors';

/** The reporter's clock may run a little ahead of ours. */
const CLOCK_TOLERANCE = 5 * MINUTE;

function instantOf(ctx: Context, paidAt: string): Date {
  const given = new Date(paidAt);
  if (paidAt.includes('T')) return given;
  if (paidAt === today(ctx)) return ctx.clock.now();
  const {offset} = wallClock(given, ctx.settings.TIME_ZONE);
  return later(given, 12 * HOUR - offset * MINUTE);
}

/** A date alone means noon in the operator's zone or, if it is today's, now. */
export function paymentTime(ctx: Context, paidAt: string): Date {
  const instant = instantOf(ctx, paidAt);
  if (instant > later(ctx.clock.now(), CLOCK_TOLERANCE)) {
    throw fieldError('paidAt', 'in_future');
  }
  return instant;
}
