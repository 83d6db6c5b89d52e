import { hash, verify } from '@node-rs/argon2';
import type { RequestContext } from '../context';
import type { RateLimit } from '../db/rateLimiter';

// These limits count failures only. Reaching one never blocks signing in with a mailed code.
const errorCode = 'password_rate_limited';
const IP_LIMIT: RateLimit = { name: 'password_ip', points: 1000, durationSeconds: 900, errorCode };
const ACCOUNT_AND_IP_LIMIT: RateLimit = {
  name: 'password_account_ip',
  points: 10,
  durationSeconds: 900,
  errorCode,
};
const ACCOUNT_LIMIT: RateLimit = {
  name: 'password_account',
  points: 200,
  durationSeconds: 900,
  errorCode,
};

/** Devices differ in whether they compose accented characters. */
const normalizePassword = (password: string): string => password.normalize('NFKC');

export const hashPassword = (password: string): Promise<string> =>
  hash(normalizePassword(password));

/** Checks `password` under the rate limits for `email`. `passwordHash` is null if there is none. */
export const verifyPassword = async (
  { rateLimiter, ipAddress }: RequestContext,
  { email, password }: { email: string; password: string },
  passwordHash: string | null,
): Promise<boolean> => {
  const counters: [RateLimit, string][] = [
    [ACCOUNT_AND_IP_LIMIT, `${email} ${ipAddress}`],
    [IP_LIMIT, ipAddress],
    [ACCOUNT_LIMIT, email],
  ];
  for (const [limit, key] of counters) await rateLimiter.consume(limit, key);

  if (passwordHash === null) {
    // Hashing takes as long as verifying, so timing does not reveal that the account is absent.
    await hashPassword(password);
    return false;
  }
  if (!(await verify(passwordHash, normalizePassword(password)))) return false;

  for (const [limit, key] of counters) await rateLimiter.refund(limit, key);
  return true;
};
