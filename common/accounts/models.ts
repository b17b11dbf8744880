import {z} from 'zod';

export const role = z.enum(['tenant', 'staff', 'executive', 'stakeholder']);
export type Role = z.infer<typeof role>;

export const language = z.enum(['vi', 'en']);
export type Language = z.infer<typeof language>;

export type Bilingual<Value = string> = Record<Language, Value>;

export const codeMethod = z.enum(['totp', 'sms', 'email']);
export type CodeMethod = z.infer<typeof codeMethod>;

export const notificationTopic = z.enum([
  'leases',
  'fees',
  'requests',
  'brands',
  'messages',
]);
export type NotificationTopic = z.infer<typeof notificationTopic>;

export const user = z.object({
  id: z.uuid(),
  authId: z.uuid(),
  role,
  displayName: z.string(),
  email: z.string(),
  tenantId: z.uuid().nullable(),
  centerIds: z.array(z.uuid()),
  language,
  mfaEnabled: z.boolean().describe('False means that the user must enrol.'),
  codeMethod: codeMethod.nullable(),
  mutedTopics: z.array(notificationTopic),
});
export type User = z.infer<typeof user>;

export const issuedCode = z.object({
  method: codeMethod,
  expiresAt: z.iso.datetime(),
  sentTo: z
    .string()
    .nullable()
    .describe('The address, or the end of the phone number. Null for TOTP.'),
  deliveryId: z.uuid().nullable(),
});
export type IssuedCode = z.infer<typeof issuedCode>;

/** `invited` has yet to enrol; `locked` failed to sign in too often. */
export const accountStatus = z.enum([
  'invited',
  'active',
  'locked',
  'disabled',
]);
export type AccountStatus = z.infer<typeof accountStatus>;
