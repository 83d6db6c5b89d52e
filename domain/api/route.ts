import * as v from 'valibot';
import type { ChangeKind } from '../changes';

export const API_PREFIX = '/api/v1';

/**
 * `member` and `admin` refer to the community that owns the `:id` of the route's path.
 * The server applies the guard before the handler runs.
 */
type RouteAccess = 'public' | 'user' | 'member' | 'admin';

/** One declaration drives the server's guard and validation, the typed client and OpenAPI. */
export interface Route {
  method: 'GET' | 'POST' | 'PATCH' | 'DELETE';
  path: string;
  summary: string;
  access: RouteAccess;
  query?: v.GenericSchema;
  body?: v.GenericSchema;
  output?: v.GenericSchema;
  /** Defaults to 200 with an `output` or a `responseType`, and to 204 without. */
  status?: 201 | 202;
  /** The media type of a request body that is not JSON. */
  requestType?: 'multipart/form-data';
  /** The media type of a response that is not JSON. */
  responseType?: string;
  /** The type of the output, or of a page's items. The app keeps all copies of one id equal. */
  resource?: string;
  /** For a GET, the changes that make its result stale. For a write, the changes it causes. */
  topics?: readonly ChangeKind[];
}

export const defineRoute = <const R extends Route>(route: R): R => route;

type PathParameterName<Path extends string> = Path extends `${string}:${infer Name}/${infer Rest}`
  ? Name | PathParameterName<Rest>
  : Path extends `${string}:${infer Name}`
    ? Name
    : never;

type PathParameters<R extends Route> = Record<PathParameterName<R['path']>, string>;

/** What a client passes to call route `R`. */
export type RouteInput<R extends Route> = ([PathParameterName<R['path']>] extends [never]
  ? unknown
  : { params: PathParameters<R> }) &
  (R extends { query: v.GenericSchema } ? { query?: v.InferInput<R['query']> } : unknown) &
  (R extends { body: v.GenericSchema } ? { body: v.InferInput<R['body']> } : unknown) &
  UntypedRouteInput;

export interface UntypedRouteInput {
  params?: Record<string, string>;
  query?: object;
  body?: unknown;
}

export type RouteQuery<R extends Route> = v.InferOutput<NonNullable<R['query']>>;
export type RouteBody<R extends Route> = v.InferOutput<NonNullable<R['body']>>;

/** What a server handler of route `R` receives after validation. */
export interface ParsedRouteInput<R extends Route> {
  params: PathParameters<R>;
  query: RouteQuery<R>;
  body: RouteBody<R>;
}

export type RouteOutput<R extends Route> = R extends { output: v.GenericSchema }
  ? v.InferOutput<R['output']>
  : undefined;

export const getSuccessStatus = (route: Route): number =>
  route.status ?? (route.output || route.responseType ? 200 : 204);

/** The path and query string of a call. Query values that are undefined or empty are omitted. */
export const buildRouteUrl = (route: Route, input: UntypedRouteInput): string => {
  const path = route.path.replace(/:(\w+)/g, (_match, name: string) =>
    encodeURIComponent(input.params?.[name] ?? ''),
  );
  const queryString = Object.entries(input.query ?? {})
    .filter(([, value]) => value !== undefined && value !== '')
    .map(([name, value]) => `${name}=${encodeURIComponent(String(value))}`)
    .sort()
    .join('&');
  return API_PREFIX + path + (queryString ? `?${queryString}` : '');
};

/** Validates a response body against the route's output schema. Throws on a mismatch. */
export const parseRouteOutput = <R extends Route>(
  route: R,
  responseText: string,
): RouteOutput<R> => {
  const json: unknown = responseText ? JSON.parse(responseText) : undefined;
  // TypeScript cannot resolve the conditional RouteOutput type for a generic R.
  return v.parse(route.output ?? v.undefined(), json) as RouteOutput<R>;
};
