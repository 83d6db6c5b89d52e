import { i18n } from '@/lib/i18n';

const OFFLINE_STATUS = 0;

/** A failed API call. `message` is user-facing text; `status` is 0 when no response arrived. */
export class ApiError extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
    readonly fields: Record<string, string> = {},
  ) {
    super(message);
    this.name = 'ApiError';
  }
}

export const createOfflineError = (): ApiError =>
  new ApiError(OFFLINE_STATUS, 'offline', i18n.t('api.offline'));

export const hasStatus = (error: unknown, status: number): boolean =>
  error instanceof ApiError && error.status === status;

export const isOfflineError = (error: unknown): boolean => hasStatus(error, OFFLINE_STATUS);

/** True for a 4xx response, after which the server is known to have changed nothing. */
export const isClientError = (error: unknown): boolean =>
  error instanceof ApiError && error.status >= 400 && error.status < 500;

export const getErrorMessage = (error: unknown): string =>
  error instanceof ApiError ? error.message : i18n.t('api.unexpected');
