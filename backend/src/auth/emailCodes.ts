import { randomInt, randomUUID } from 'node:crypto';
import {
  SIGN_IN_CODE_LENGTH,
  SIGN_IN_CODE_LIFETIME_MINUTES,
  SIGN_IN_CODE_MAX_ATTEMPTS,
} from '@hourkin/domain/codes';
import { addMinutes } from 'date-fns/addMinutes';
import { LessThan, MoreThan } from 'typeorm';
import type { RequestContext, ServiceContext } from '../context';
import type { RateLimit } from '../db/rateLimiter';
import { runInTransaction } from '../db/transaction';
import { ApiError } from '../errors';
import { signValue } from '../signing';
import { EmailCodeEntity } from './entities';

// Every key includes the caller's IP address, so a stranger cannot exhaust a member's limit.
const MAIL_ADDRESS_LIMIT: RateLimit = { name: 'mail_address_ip', points: 5, durationSeconds: 900 };
const MAIL_IP_LIMIT: RateLimit = { name: 'mail_ip', points: 1000, durationSeconds: 900 };
const WRONG_CODE_LIMIT: RateLimit = { name: 'wrong_code', points: 15, durationSeconds: 3600 };

/** A code is valid only for the address and the purpose that it was issued for. */
interface CodeScope {
  email: string;
  purpose: string;
}

const hashScope = ({ settings }: ServiceContext, { purpose, email }: CodeScope): string =>
  signValue(settings, 'code-scope', `${purpose} ${email}`);

const hashCode = ({ settings }: ServiceContext, scopeHash: string, code: string): string =>
  signValue(settings, 'code', `${scopeHash} ${code}`);

export const consumeMailRateLimit = async (
  { rateLimiter, ipAddress }: RequestContext,
  email: string,
): Promise<void> => {
  await rateLimiter.consume(MAIL_ADDRESS_LIMIT, `${email} ${ipAddress}`);
  await rateLimiter.consume(MAIL_IP_LIMIT, ipAddress);
};

/** Earlier codes stay valid, so a stranger's request cannot invalidate a member's code. */
export const issueEmailCode = async (
  context: ServiceContext,
  scope: CodeScope,
): Promise<string> => {
  const code = String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(SIGN_IN_CODE_LENGTH, '0');
  const scopeHash = hashScope(context, scope);
  await context.db.insert(EmailCodeEntity, {
    id: randomUUID(),
    scope_hash: scopeHash,
    code_hash: hashCode(context, scopeHash, code),
    expires_at: addMinutes(new Date(), SIGN_IN_CODE_LIFETIME_MINUTES),
  });
  return code;
};

/**
 * Deletes the scope's codes if `code` is one of them, and otherwise throws a 400.
 * Call it outside a transaction: a rollback would discard the count of a failed attempt.
 */
export const redeemEmailCode = async (
  context: RequestContext,
  scope: CodeScope,
  code: string,
): Promise<void> => {
  const rateLimitKey = `${scope.email} ${context.ipAddress}`;
  await context.rateLimiter.consume(WRONG_CODE_LIMIT, rateLimitKey);

  const scopeFilter = { scope_hash: hashScope(context, scope) };
  const codeHash = hashCode(context, scopeFilter.scope_hash, code);

  const isValid = await runInTransaction(context, async ({ db }) => {
    const validCodes = await db.find(EmailCodeEntity, {
      where: {
        ...scopeFilter,
        expires_at: MoreThan(new Date()),
        attempt_count: LessThan(SIGN_IN_CODE_MAX_ATTEMPTS),
      },
      order: { id: 'ASC' },
      lock: { mode: 'pessimistic_write' },
    });
    const isMatch = validCodes.some((row) => row.code_hash === codeHash);
    if (isMatch) await db.delete(EmailCodeEntity, scopeFilter);
    else await db.increment(EmailCodeEntity, scopeFilter, 'attempt_count', 1);
    return isMatch;
  });

  if (!isValid) throw new ApiError(400, 'wrong_code', { field: 'code' });
  await context.rateLimiter.refund(WRONG_CODE_LIMIT, rateLimitKey);
};
