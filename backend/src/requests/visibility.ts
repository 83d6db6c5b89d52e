import { ApiError } from '../errors';
import type { RequestRow } from './entities';

type RequestAudience = Pick<RequestRow, 'requester_id' | 'addressee_id'>;

/** The members who may see an addressed request. Undefined means the whole community. */
export const getAudienceIds = (request: RequestAudience): string[] | undefined =>
  request.addressee_id ? [request.requester_id, request.addressee_id] : undefined;

/** Throws a 404 when the request is addressed to someone else. */
export const requireVisible = (request: RequestAudience, userId: string): void => {
  const audienceIds = getAudienceIds(request);
  if (audienceIds && !audienceIds.includes(userId)) throw new ApiError(404, 'not_found');
};

/** A SQL condition: `viewerIdSql` may see the requests row `alias`. */
export const buildRequestVisibleSql = (alias: string, viewerIdSql: string): string =>
  `(${alias}.addressee_id IS NULL OR ${viewerIdSql} IN (${alias}.requester_id, ${alias}.addressee_id))`;
