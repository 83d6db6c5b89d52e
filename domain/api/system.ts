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
  getOpenApiDocument: defineRoute({
    method: 'GET',
    path: '/openapi.json',
    summary: 'Get this reference',
    access: 'public',
    output: v.record(v.string(), v.unknown()),
  }),
};
