import {z} from 'zod';

const linkKinds = ['invitation', 'reset'] as const;
export type LinkKind = (typeof linkKinds)[number];

/**
 * A token may be typed from another screen, so it has no look-alikes, and no
 * vowel, D or W for a Telex or VNI keyboard to put an accent on.
 */
export const TOKEN_ALPHABET = 'BCFGHJKLMNPQRSTVXZ23456789';
export const TOKEN_LENGTH = 16;

/** As a mail shows it: `BCFG-HJKL-MNPQ-2345`. */
export function formatToken(token: string): string {
  return token.replace(/.{4}(?=.)/g, '$&-');
}

export function appLink(kind: LinkKind, token: string): string {
  return `sanh://${kind}/${formatToken(token)}`;
}

export function readAppLink(
  url: string,
): {kind: LinkKind; token: string} | undefined {
  const kind = linkKinds.find(known => url.startsWith(appLink(known, '')));
  return kind && {kind, token: url.slice(appLink(kind, '').length)};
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
