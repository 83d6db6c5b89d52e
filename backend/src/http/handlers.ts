import {
  getSuccessStatus,
  type ParsedRouteInput,
  type Route,
  type RouteOutput,
} from '@hourkin/domain/api/route';
import type { Request, Response } from 'express';
import { lockCallerAccess } from '../auth/access';
import type { MemberContext, RequestContext, ServiceContext, UserContext } from '../context';
import { executeIdempotently } from '../db/idempotency';
import { runInTransaction } from '../db/transaction';
import { authorizeRequest } from './authorization';
import { getIdempotentCall, parseRouteInput } from './input';

interface ContextByAccess {
  public: RequestContext;
  user: UserContext;
  member: MemberContext;
  admin: MemberContext;
}
type RouteContext<R extends Route> = ContextByAccess[R['access']];

interface HttpExchange {
  request: Request;
  response: Response;
}

export interface RouteHandler {
  route: Route;
  respond: (services: ServiceContext, http: HttpExchange) => Promise<void>;
}

export const sendOutput = (route: Route, response: Response, output: unknown): void => {
  response.status(getSuccessStatus(route));
  if (route.output) response.json(output);
  else response.end();
};

/** Applies the route's guard and validation, then lets `respond` write the response itself. */
export const handleHttp = <R extends Route>(
  route: R,
  respond: (
    context: RouteContext<R>,
    input: ParsedRouteInput<R>,
    http: HttpExchange,
  ) => Promise<void>,
): RouteHandler => ({
  route,
  respond: async (services, http) => {
    // authorizeRequest returns the context for route.access, which TypeScript cannot correlate.
    const context = (await authorizeRequest(services, route, http.request)) as RouteContext<R>;
    await respond(context, parseRouteInput(route, http.request), http);
  },
});

/** Answers with the result of `getOutput` as JSON. It opens no transaction. */
export const handleJson = <R extends Route>(
  route: R,
  getOutput: (
    context: RouteContext<R>,
    input: ParsedRouteInput<R>,
  ) => Promise<NoInfer<RouteOutput<R>>>,
): RouteHandler =>
  handleHttp(route, async (context, input, { response }) => {
    sendOutput(route, response, await getOutput(context, input));
  });

interface Command<R extends Route> {
  /** Performs the write. Returns the resource's id where that is not the path's `:id`. */
  execute: (
    context: RouteContext<R>,
    input: ParsedRouteInput<R>,
  ) => Promise<string> | Promise<void>;
  /**
   * True when `execute` takes FOR UPDATE on the caller's own membership. The transaction then starts
   * with that lock, because concurrent calls that upgrade a shared lock deadlock each other.
   */
  locksOwnMembership?: (context: RouteContext<R>, input: ParsedRouteInput<R>) => boolean;
  /** Reads the response. Required when the route declares an output. */
  load?: (context: RouteContext<R>, resourceId: string) => Promise<RouteOutput<R>>;
}

/**
 * Handles a signed-in write in one transaction. A repeated `Idempotency-Key` skips `execute`
 * and loads the resource of the first call.
 */
export const handleCommand = <R extends Route & { access: 'user' | 'member' | 'admin' }>(
  route: R,
  { execute, locksOwnMembership, load }: NoInfer<Command<R>>,
): RouteHandler => {
  if (route.output && !load) throw new Error(`${route.method} ${route.path} requires "load"`);

  return handleHttp(route, async (requestContext, input, { request, response }) => {
    const params: Record<string, string> = input.params;
    const call = getIdempotentCall(request);

    const output = await runInTransaction(requestContext, async (context) => {
      await lockCallerAccess(
        context,
        locksOwnMembership?.(context, input) ? 'exclusive' : 'shared',
      );
      const resourceId = await executeIdempotently(context, call, async () => {
        const createdId = await execute(context, input);
        return createdId ?? params.id ?? context.userId;
      });
      return load?.(context, resourceId);
    });
    sendOutput(route, response, output);
  });
};
