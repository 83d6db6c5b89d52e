import { randomUUID } from 'node:crypto';
import { authRoutes, type SignInResult } from '@hourkin/domain/api/auth';
import { ErrorResponseSchema } from '@hourkin/domain/api/common';
import { communityRoutes, type Community } from '@hourkin/domain/api/communities';
import {
  buildRouteUrl,
  parseRouteOutput,
  type Route,
  type RouteInput,
  type RouteOutput,
  type UntypedRouteInput,
} from '@hourkin/domain/api/route';
import * as v from 'valibot';

type HeaderValues = Record<string, string>;

/** A typed API client for the sample community, the tests and the benchmark. */
export const createApiClient = (serverUrl: string, token?: string) => {
  /** Sends any input and returns the response as it is. A FormData body is sent as multipart. */
  const send = (route: Route, input: UntypedRouteInput = {}, headers: HeaderValues = {}) =>
    fetch(serverUrl + buildRouteUrl(route, input), {
      method: route.method,
      headers: {
        ...(token ? { Authorization: `Bearer ${token}` } : {}),
        ...(input.body instanceof FormData ? {} : { 'Content-Type': 'application/json' }),
        ...headers,
      },
      body: input.body instanceof FormData ? input.body : JSON.stringify(input.body),
    });

  /** Returns the validated output, or throws an error with `status`, `code` and `fields`. */
  const call = async <R extends Route>(
    route: R,
    input?: RouteInput<R>,
    headers?: HeaderValues,
  ): Promise<RouteOutput<R>> => {
    const response = await send(route, input, headers);
    if (response.ok) return parseRouteOutput(route, await response.text());

    const { code, message, fields } = v.parse(ErrorResponseSchema, await response.json()).error;
    const summary = `${route.method} ${route.path} returned ${response.status} ${code}`;
    const error = new Error(`${summary}: ${fields ? JSON.stringify(fields) : message}`);
    throw Object.assign(error, { status: response.status, code, fields });
  };

  return { send, call };
};

const createUserClient = (serverUrl: string, { token, user }: SignInResult, password: string) => ({
  ...createApiClient(serverUrl, token),
  id: user.id,
  email: user.email,
  password,
  token,
  user,
});

export type UserClient = ReturnType<typeof createUserClient>;
type SignUpDetails = Partial<RouteInput<typeof authRoutes.signUp>['body']>;

export const signUpUser = async (
  serverUrl: string,
  details: SignUpDetails = {},
): Promise<UserClient> => {
  const body = {
    display_name: 'Sam Taylor',
    email: `${randomUUID()}@example.org`,
    password: randomUUID(),
    ...details,
  };
  const result = await createApiClient(serverUrl).call(authRoutes.signUp, { body });
  return createUserClient(serverUrl, result, body.password);
};

export const signInUser = async (
  serverUrl: string,
  body: { email: string; password: string },
): Promise<UserClient> => {
  const result = await createApiClient(serverUrl).call(authRoutes.signIn, { body });
  return createUserClient(serverUrl, result, body.password);
};

/** Signs a new user up and joins them to `community`, which must be an admin's copy. */
export const addMember = async (
  serverUrl: string,
  community: Community,
  details?: SignUpDetails,
): Promise<UserClient> => {
  const member = await signUpUser(serverUrl, details);
  await member.call(communityRoutes.joinCommunity, { body: { code: community.join_code ?? '' } });
  return member;
};

/** Creates an empty community with an admin (Denise) and two members (Walter and Priya). */
export const createTestCommunity = async (serverUrl: string) => {
  const admin = await signUpUser(serverUrl, { display_name: 'Denise Okafor' });
  const community = await admin.call(communityRoutes.createCommunity, {
    body: { name: 'Riverside Helpers', time_zone: 'Europe/London', currency: 'GBP' },
  });
  const walter = await addMember(serverUrl, community, { display_name: 'Walter Hughes' });
  const priya = await addMember(serverUrl, community, { display_name: 'Priya Nair' });
  return { community, params: { id: community.id }, admin, walter, priya };
};
