import { ErrorResponseSchema } from '@hourkin/domain/api/common';
import {
  buildRouteUrl,
  getSuccessStatus,
  parseRouteOutput,
  type Route,
  type RouteInput,
  type RouteOutput,
  type UntypedRouteInput,
} from '@hourkin/domain/api/route';
import * as v from 'valibot';
import { submitCrashReport } from '@/lib/crashReports/reportQueue';
import { i18n } from '@/lib/i18n';
import { endSession, useSessionStore } from '@/lib/stores/session';
import { ApiError, createOfflineError } from './errors';

/** Empty on the web release, which is served by the API's own origin. */
export const API_ORIGIN = process.env.EXPO_PUBLIC_API_URL ?? '';
export const REQUEST_TIMEOUT_MS = 15_000;
/** Applies to the body of a file, which can be large, once its headers have arrived. */
const DOWNLOAD_TIMEOUT_MS = 5 * 60_000;

const ErrorTextSchema = v.pipe(v.string(), v.parseJson(), ErrorResponseSchema);

export const buildRequestHeaders = (token: string | null): Record<string, string> => ({
  'Accept-Language': i18n.language,
  ...(token ? { Authorization: `Bearer ${token}` } : {}),
});

const parseErrorResponse = (status: number, text: string): ApiError => {
  const body = v.safeParse(ErrorTextSchema, text);
  if (!body.success) return new ApiError(status, 'unexpected', i18n.t('api.unexpected'));
  const { code, message, fields } = body.output.error;
  return new ApiError(status, code, message, fields);
};

const reportFailedCall = (route: Route, status: number, error: unknown): void =>
  submitCrashReport({ error, tags: { route: `${route.method} ${route.path}`, status } });

/**
 * Converts an error response to an ApiError. A 401 for the current `token` ends the session, and
 * a 5xx is reported.
 */
export const handleErrorResponse = (
  route: Route,
  status: number,
  text: string,
  token: string | null,
): ApiError => {
  if (status === 401 && token === useSessionStore.getState().token) void endSession();

  const error = parseErrorResponse(status, text);
  if (status >= 500) reportFailedCall(route, status, error);
  return error;
};

const sendRequest = async <Body>(
  route: Route,
  input: UntypedRouteInput,
  readBody: (response: Response) => Promise<Body>,
  idempotencyKey?: string,
): Promise<Body> => {
  const { token } = useSessionStore.getState();
  const controller = new AbortController();
  let timeout = setTimeout(() => controller.abort(), REQUEST_TIMEOUT_MS);
  try {
    const response = await fetch(API_ORIGIN + buildRouteUrl(route, input), {
      method: route.method,
      headers: {
        ...buildRequestHeaders(token),
        ...(route.body ? { 'Content-Type': 'application/json' } : {}),
        ...(idempotencyKey ? { 'Idempotency-Key': idempotencyKey } : {}),
      },
      body: route.body && JSON.stringify(input.body),
      signal: controller.signal,
    });
    if (!response.ok) {
      throw handleErrorResponse(route, response.status, await response.text(), token);
    }
    if (route.responseType) {
      clearTimeout(timeout);
      timeout = setTimeout(() => controller.abort(), DOWNLOAD_TIMEOUT_MS);
    }
    return await readBody(response);
  } catch (error) {
    throw error instanceof ApiError ? error : createOfflineError();
  } finally {
    clearTimeout(timeout);
  }
};

/** Calls a JSON route without touching the cache. Throws an ApiError when the call fails. */
export const callRoute = async <R extends Route>(
  route: R,
  input: RouteInput<R>,
  idempotencyKey?: string,
): Promise<RouteOutput<R>> => {
  const text = await sendRequest(route, input, (response) => response.text(), idempotencyKey);
  try {
    return parseRouteOutput(route, text);
  } catch (error) {
    reportFailedCall(route, getSuccessStatus(route), error);
    throw error;
  }
};

/** Calls a route whose response is a file. */
export const downloadRoute = async <R extends Route>(route: R, input: RouteInput<R>) =>
  new Uint8Array(await sendRequest(route, input, (response) => response.arrayBuffer()));
