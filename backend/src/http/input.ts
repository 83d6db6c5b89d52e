import type { ParsedRouteInput, Route } from '@hourkin/domain/api/route';
import { IdSchema } from '@hourkin/domain/fields';
import type { Request } from 'express';
import * as v from 'valibot';
import type { IdempotentCall } from '../db/idempotency';
import { ApiError } from '../errors';

/** Every path parameter is a UUID. */
const ParamsSchema = v.record(v.string(), IdSchema);
const PARSE_CONFIG = { abortPipeEarly: true };

/** Many JSON encoders write null for an omitted field. Only in a PATCH does null clear a value. */
const getBody = ({ method, body }: Request): unknown => {
  if (method === 'PATCH') return body ?? {};
  return Object.fromEntries(Object.entries(body ?? {}).filter(([, value]) => value !== null));
};

export const getIdempotentCall = (request: Request): IdempotentCall => ({
  key: request.get('Idempotency-Key'),
  path: `${request.method} ${request.path}`,
});

/** Throws a 404 for a malformed path parameter and a ValiError for an invalid query or body. */
export const parseRouteInput = <R extends Route>(
  route: R,
  request: Request,
): ParsedRouteInput<R> => {
  const params = v.safeParse(ParamsSchema, request.params);
  if (!params.success) throw new ApiError(404, 'not_found');

  return {
    // Express extracts exactly the parameters that route.path names.
    params: params.output as ParsedRouteInput<R>['params'],
    query: route.query && v.parse(route.query, request.query, PARSE_CONFIG),
    body: route.body && v.parse(route.body, getBody(request), PARSE_CONFIG),
  };
};
