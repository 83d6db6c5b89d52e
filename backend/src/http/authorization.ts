import type { Route } from '@hourkin/domain/api/route';
import type { Request } from 'express';
import { authenticateMember, authenticateUser, requireAdmin } from '../auth/access';
import type { RequestContext, ServiceContext, UserContext } from '../context';
import type { RateLimit } from '../db/rateLimiter';
import { resolveRequestLocale } from './language';

const WRITE_LIMIT: RateLimit = { name: 'write', points: 1200, durationSeconds: 60 };
const USER_AGENT_MAX_LENGTH = 300;

const createRequestContext = (services: ServiceContext, request: Request): RequestContext => ({
  ...services,
  ipAddress: request.ip ?? '',
  userAgent: (request.get('User-Agent') ?? '').slice(0, USER_AGENT_MAX_LENGTH),
  ...resolveRequestLocale(request),
  bearerToken: /^Bearer +(\S+)$/i.exec(request.get('Authorization') ?? '')?.[1] ?? null,
});

const authenticateCaller = async (
  context: RequestContext,
  route: Route,
  request: Request,
): Promise<UserContext> => {
  if (route.access === 'user') return authenticateUser(context);
  const [, collection = ''] = route.path.split('/');
  const memberContext = await authenticateMember(context, collection, request.params.id);
  if (route.access === 'admin') requireAdmin(memberContext);
  return memberContext;
};

/** Enforces `route.access` and the write rate limit, and returns the context for that access. */
export const authorizeRequest = async (
  services: ServiceContext,
  route: Route,
  request: Request,
): Promise<RequestContext> => {
  const context = createRequestContext(services, request);
  if (route.access === 'public') return context;

  const callerContext = await authenticateCaller(context, route, request);
  if (route.method !== 'GET') await context.rateLimiter.consume(WRITE_LIMIT, callerContext.userId);
  return callerContext;
};
