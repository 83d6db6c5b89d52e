const DEADLOCK_DETECTED = '40P01';
const UNIQUE_VIOLATION = '23505';

/**
 * SQLSTATE classes 08 (connection), 53 (resources) and 57 (shutdown), 55000 (the database accepts
 * no connections), and socket errors.
 */
const UNAVAILABLE_CODE_PATTERN =
  /^(08|53|55000|57|ECONN|EPIPE|ETIMEDOUT|ENOTFOUND|EHOSTUNREACH|ENETUNREACH|EAI_AGAIN)/;

/** pg and TypeORM report a lost connection with these messages and no code. */
const UNAVAILABLE_MESSAGE_PATTERN =
  /^(Connection terminated|timeout exceeded when trying to connect|Client has encountered a connection error|Client was closed|Query runner already released)/;

const getErrorCode = (error: unknown): string =>
  error instanceof Error && 'code' in error ? String(error.code) : '';

export const isDeadlock = (error: unknown): boolean => getErrorCode(error) === DEADLOCK_DETECTED;

export const isUniqueViolation = (error: unknown): boolean =>
  getErrorCode(error) === UNIQUE_VIOLATION;

export const isDatabaseUnavailable = (error: unknown): boolean =>
  UNAVAILABLE_CODE_PATTERN.test(getErrorCode(error)) ||
  (error instanceof Error && UNAVAILABLE_MESSAGE_PATTERN.test(error.message));
