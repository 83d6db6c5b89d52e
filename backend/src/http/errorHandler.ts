import { getFieldErrors } from '@hourkin/domain/validation';
import type { ErrorRequestHandler } from 'express';
import type { TFunction } from 'i18next';
import type { Logger } from 'pino';
import * as v from 'valibot';
import { isDatabaseUnavailable } from '../db/errorCodes';
import { ApiError } from '../errors';
import { getTranslator } from '../i18n';
import { resolveRequestLocale } from './language';

/** Express and its middleware mark a caller's mistake with a 4xx `status` property. */
const MiddlewareErrorSchema = v.object({
  status: v.pipe(v.number(), v.minValue(400), v.maxValue(499)),
});

/** `pipeline` rejects with this code when the client cancels a download. */
const DisconnectErrorSchema = v.object({ code: v.literal('ERR_STREAM_PREMATURE_CLOSE') });

const convertToApiError = (error: unknown): ApiError => {
  if (error instanceof ApiError) return error;
  if (v.isValiError(error)) return new ApiError(400, 'invalid_input');
  if (v.is(MiddlewareErrorSchema, error)) {
    if (error.status === 404) return new ApiError(404, 'not_found');
    if (error.status === 413) return new ApiError(413, 'body_too_large');
    if (error.status === 415) return new ApiError(415, 'unsupported_body');
    return new ApiError(400, 'invalid_input');
  }
  if (isDatabaseUnavailable(error)) return new ApiError(503, 'database_unavailable');
  return new ApiError(500, 'internal');
};

const buildErrorBody = (error: unknown, { code, details }: ApiError, t: TFunction) => {
  const message = t(`errors.${code}`, { ...details.values, defaultValue: code });
  if (v.isValiError(error)) {
    const fields = getFieldErrors(error.issues, (key, values) => t(`validation.${key}`, values));
    return { code, message, fields };
  }
  return { code, message, fields: details.field ? { [details.field]: message } : undefined };
};

export const createErrorHandler =
  (logger: Logger): ErrorRequestHandler =>
  (error: unknown, request, response, _next) => {
    if (response.destroyed && v.is(DisconnectErrorSchema, error)) return;
    const apiError = convertToApiError(error);
    if (apiError.status >= 500) logger.error({ err: error, reqId: request.id }, 'Request failed');
    if (response.headersSent) {
      response.destroy();
      return;
    }

    const { retryAfterSeconds } = apiError.details;
    if (retryAfterSeconds) response.set('Retry-After', String(retryAfterSeconds));
    response.removeHeader('Content-Disposition');
    const t = getTranslator(resolveRequestLocale(request).locale);
    response
      .status(apiError.status)
      .type('json')
      .set('Cache-Control', 'no-store')
      .json({ error: buildErrorBody(error, apiError, t) });
  };
