import { ErrorResponseSchema } from '@hourkin/domain/api/common';
import { routeGroups } from '@hourkin/domain/api/index';
import { API_PREFIX, getSuccessStatus, type Route } from '@hourkin/domain/api/route';
import { toJsonSchema } from '@valibot/to-json-schema';
import type * as v from 'valibot';

const PATH_PARAMETER_PATTERN = /:(\w+)/g;

const ACCESS_DESCRIPTIONS = {
  public: 'Needs no session.',
  user: 'Needs a session.',
  member: 'For active members of the community; others get 404.',
  admin: 'For admins of the community; other members get 403.',
};

const FILE_UPLOAD_SCHEMA = {
  type: 'object',
  required: ['file'],
  properties: { file: { type: 'string', format: 'binary' } },
};

/** Actions without a JSON Schema equivalent, such as `trim`, are omitted. */
const convertSchema = (schema: v.GenericSchema) =>
  toJsonSchema(schema, { target: 'draft-2020-12', errorMode: 'ignore', typeMode: 'input' });

const describeJson = (schema: v.GenericSchema) => ({
  'application/json': { schema: convertSchema(schema) },
});

const describeParameters = (route: Route) => {
  const pathParameters = [...route.path.matchAll(PATH_PARAMETER_PATTERN)].map(([, name]) => ({
    name,
    in: 'path',
    required: true,
    schema: { type: 'string', format: 'uuid' },
  }));

  const querySchema = route.query && convertSchema(route.query);
  const queryParameters = Object.entries(querySchema?.properties ?? {}).map(([name, schema]) => ({
    name,
    in: 'query',
    required: querySchema?.required?.includes(name) ?? false,
    schema,
  }));

  const isIdempotent = route.method === 'POST' && route.access !== 'public' && !route.requestType;
  const headerParameters = isIdempotent
    ? [{ name: 'Idempotency-Key', in: 'header', required: false, schema: { type: 'string' } }]
    : [];

  return [...pathParameters, ...queryParameters, ...headerParameters];
};

const describeRequestBody = ({ body, requestType }: Route) => {
  if (requestType)
    return { required: true, content: { [requestType]: { schema: FILE_UPLOAD_SCHEMA } } };
  return body && { required: true, content: describeJson(body) };
};

const describeResponseContent = ({ output, responseType }: Route) => {
  if (responseType) return { [responseType]: {} };
  return output && describeJson(output);
};

const describeOperation = (route: Route) => ({
  summary: route.summary,
  description: ACCESS_DESCRIPTIONS[route.access],
  security: route.access === 'public' ? [] : [{ sessionToken: [] }],
  parameters: describeParameters(route),
  requestBody: describeRequestBody(route),
  responses: {
    [getSuccessStatus(route)]: { description: 'Success', content: describeResponseContent(route) },
    default: { $ref: '#/components/responses/Error' },
  },
});

export const buildOpenApiDocument = () => {
  const paths: Record<string, Record<string, unknown>> = {};
  for (const [tag, routes] of Object.entries(routeGroups)) {
    for (const [operationId, route] of Object.entries(routes)) {
      const path = route.path.replace(PATH_PARAMETER_PATTERN, '{$1}');
      const operation = { operationId, tags: [tag], ...describeOperation(route) };
      paths[path] = { ...paths[path], [route.method.toLowerCase()]: operation };
    }
  }

  return {
    openapi: '3.1.0',
    info: { title: 'Hourkin API', version: '1' },
    servers: [{ url: API_PREFIX }],
    paths,
    components: {
      securitySchemes: { sessionToken: { type: 'http', scheme: 'bearer' } },
      responses: { Error: { description: 'Error', content: describeJson(ErrorResponseSchema) } },
    },
  };
};
