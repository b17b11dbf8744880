import {requestCategory, requestPriority} from '@sanh/common/requests/models';
import {z} from 'zod';
import {toFailure} from '../../Models/Failure';

/** Phones hold unsent entries across updates: a new format must still read this one. */
export const FORMAT_VERSION = 1;

const parties = z.object({
  centerId: z.string(),
  centerName: z.string(),
  tenantId: z.string(),
  tenantName: z.string(),
});
export type Parties = z.infer<typeof parties>;

/** Only a direct thread has parties, and it has no id until its first message arrives. */
const address = z.union([
  z.object({threadId: z.string(), parties: parties.optional()}),
  z.object({threadId: z.null(), parties}),
]);
export type Address = z.infer<typeof address>;
export type DirectAddress = Address & {parties: Parties};

const requestContent = z.object({
  kind: z.literal('request'),
  centerId: z.string(),
  unitCode: z.string(),
  category: requestCategory,
  priority: requestPriority,
  description: z.string(),
});
export type RequestContent = z.infer<typeof requestContent>;

const messageContent = z.object({
  kind: z.literal('message'),
  to: address,
  body: z.string(),
});
export type MessageContent = z.infer<typeof messageContent>;

export type Content = RequestContent | MessageContent;

const keptPhoto = z.object({
  file: z.object({
    uri: z.string(),
    name: z.string(),
    mimeType: z.string(),
    size: z.number(),
  }),
  /** Set once it is uploaded. */
  url: z.string().optional(),
});
export type KeptPhoto = z.infer<typeof keptPhoto>;

export const storedEntry = z.object({
  version: z.literal(FORMAT_VERSION),
  localId: z.string(),
  /** Orders the queue, which a clock that can be set back would not. */
  position: z.number(),
  queuedAt: z.string(),
  content: z.discriminatedUnion('kind', [requestContent, messageContent]),
  photos: z.array(keptPhoto),
  failure: z.unknown().transform(toFailure).optional(),
});
export type Entry = z.infer<typeof storedEntry>;

/** The id and the time that the server gave to what it was sent. */
export interface Receipt {
  id: string;
  at: string;
}

export interface OutboxItem<Kind extends Content = Content> extends Entry {
  content: Kind;
  receipt?: Receipt;
}

/** The same for all of a thread's messages, whether or not they know its id. */
export function threadKey({threadId, parties: sides}: Address): string {
  return sides ? `${sides.centerId}/${sides.tenantId}` : String(threadId);
}
