import * as v from 'valibot';
import { defineRoute } from './route';

export const systemRoutes = {
  getHealth: defineRoute({
    method: 'GET',
    path: '/health',
    summary: 'Check that the database answers',
    access: 'public',
    output: v.object({ status: v.literal('ok') }),
  }),
  getOperator: defineRoute({
    method: 'GET',
    path: '/operator',
    summary: 'Get the name and contact of whoever runs this server',
    access: 'public',
    output: v.object({ name: v.string(), contact: v.string() }),
  }),
  getClientSettings: defineRoute({
    method: 'GET',
    path: '/client-settings',
    summary: 'Get the server settings that apply to the app',
    access: 'public',
    output: v.object({ sentry_dsn: v.nullable(v.string()) }),
  }),
  getOpenApiDocument: defineRoute({
    method: 'GET',
    path: '/openapi.json',
    summary: 'Get this reference',
    access: 'public',
    output: v.record(v.string(), v.unknown()),
  }),
};
