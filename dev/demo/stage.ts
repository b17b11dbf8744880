import {DAY, later} from '@sanh/common/rules/dates';
import {users} from '@sanh/server/accounts/tables';
import type {Context, UserContext} from '@sanh/server/platform/context';
import {found} from '@sanh/server/platform/errors';
import {eq} from 'drizzle-orm';
import {MovableClock} from '../standIns/movableClock';

/** Lets the demo call the real use cases as its users, at times in the past. */
export interface Stage {
  ctx: Context;
  as: (email: string) => Promise<UserContext>;
  /** Sets the clock of every context of this stage. Fractions are allowed. */
  daysAgo: (days: number) => void;
}

export function createStage(root: Context): Stage {
  const clock = new MovableClock();
  const ctx = {...root, clock};
  return {
    ctx,
    async as(email) {
      const user = found(
        await ctx.db.select().from(users).where(eq(users.email, email)),
      );
      return {
        ...ctx,
        viewer: {...user, signInId: user.authId},
        ip: '127.0.0.1',
      };
    },
    daysAgo: days => clock.set(later(root.clock.now(), -days * DAY)),
  };
}
