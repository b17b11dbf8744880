import {argon2id, hash, verify} from 'argon2';

// OWASP's choice for Argon2id. The library's default takes 64 MB for each guess.
const COST = {memoryCost: 19 * 1024, timeCost: 2, parallelism: 1};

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
