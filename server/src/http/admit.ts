import type {Endpoint} from '@sanh/common/api/endpoint';
import type {Request} from 'express';
import {RateLimiterMemory} from 'rate-limiter-flexible';
import {findViewer} from '../accounts/sessions/viewers';
import type {Context} from '../platform/context';
import {ApiError} from '../platform/errors';

export type Admit = (endpoint: Endpoint, request: Request) => Promise<Context>;

/** Decides whether a request may go on, and as whom, before its body is read. */
export function createAdmit(ctx: Context): Admit {
  // Counted by each server alone: a shared count would cost every read a write.
  const limiter = new RateLimiterMemory({
    points: ctx.settings.REQUESTS_PER_MINUTE,
    duration: 60,
  });

  return async ({access}, {headers, ip}) => {
    const forUsers = typeof access !== 'string';
    const token = /^Bearer (\S+)$/i.exec(headers.authorization ?? '')?.[1];
    const viewer = forUsers && token ? await findViewer(ctx, token) : undefined;

    // By user where there is one, since a whole mall can share one address.
    await limiter.consume(viewer?.id ?? ip ?? '').catch(() => {
      throw new ApiError('rate_limited');
    });

    if (forUsers) {
      if (!viewer) throw new ApiError('unauthenticated');
      if (!access.includes(viewer.role)) throw new ApiError('forbidden');
    }
    return {...ctx, viewer, ip};
  };
}
