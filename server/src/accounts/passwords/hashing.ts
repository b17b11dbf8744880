import {argon2id, hash, verify} from 'argon2';

// One of OWASP's equally strong settings for Argon2id. Each of four threads keeps this memory.
const COST = {memoryCost: 12 * 1024, timeCost: 3, parallelism: 1};

export function hashPassword(password: string): Promise<string> {
  return hash(password, {type: argon2id, ...COST});
}

/** Takes as long without a hash, so that timing does not tell who has an account. */
export async function passwordMatches(
  password: string,
  passwordHash: string | null | undefined,
): Promise<boolean> {
  if (passwordHash) return verify(passwordHash, password);
  await hashPassword(password);
  return false;
}
