import type { english } from './locales/en';

export type ErrorCode = keyof typeof english.errors;
type ErrorStatus = 400 | 401 | 403 | 404 | 409 | 413 | 415 | 429 | 500 | 503;

interface ApiErrorDetails {
  /** The input field that also receives the message. */
  field?: string;
  /** Values interpolated into the message. */
  values?: Record<string, string | number>;
  retryAfterSeconds?: number;
  cause?: unknown;
}

/** An error for the caller. `code` selects the translated message. */
export class ApiError extends Error {
  constructor(
    readonly status: ErrorStatus,
    readonly code: ErrorCode,
    readonly details: ApiErrorDetails = {},
  ) {
    super(`${status} ${code}`, { cause: details.cause });
    this.name = 'ApiError';
  }
}

/** Returns `value`, or throws a 404 when it is null or undefined. */
export const requireFound = <Value>(value: Value | null | undefined): Value => {
  if (value === null || value === undefined) throw new ApiError(404, 'not_found');
  return value;
};
