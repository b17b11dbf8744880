import {z} from 'zod';
import {byId, defineEndpoints} from './endpoint';

/** `retrying` has failed at least once; `failed` will not be tried again. */
const deliveryStatus = z.enum(['queued', 'sent', 'retrying', 'failed']);
export type DeliveryStatus = z.infer<typeof deliveryStatus>;

export const deliveryEndpoints = defineEndpoints({
  get: {
    method: 'GET',
    path: '/deliveries/:id',
    summary: 'Learn whether a queued e-mail or SMS has gone out',
    // Whoever waits for a sign-in code is not signed in. Ids are unguessable.
    access: 'public',
    input: byId,
    output: z.object({status: deliveryStatus}),
  },
});
