import {z} from 'zod';

export const APP_LINK_PREFIX = 'sanh://';

export type LinkKind = 'invitation' | 'reset';

/** Without 0, O, 1 and I, since a token may be typed from another screen. */
export const TOKEN_ALPHABET = 'ABCDEFGHJKLMNPQRSTUVWXYZ23456789';
export const TOKEN_LENGTH = 16;

/** As a mail shows it: `ABCD-EFGH-JKLM-NPQR`. */
export function formatToken(token: string): string {
  return token.replace(/.{4}(?=.)/g, '$&-');
}

export function appLink(kind: LinkKind, token: string): string {
  return `${APP_LINK_PREFIX}${kind}/${formatToken(token)}`;
}

/** The token alone, however it is spaced, or the whole link that ends in it. */
export const linkToken = z
  .string()
  .max(200)
  .overwrite(pasted =>
    pasted
      .slice(pasted.lastIndexOf('/') + 1)
      .replace(/[^a-z0-9]/gi, '')
      .toUpperCase(),
  )
  .regex(new RegExp(`^[${TOKEN_ALPHABET}]{${TOKEN_LENGTH}}$`));
