import { defineRoute } from '@hourkin/domain/api/route';
import * as v from 'valibot';

const NoteSchema = v.object({ id: v.string(), text: v.string() });
const noteRoute = { summary: '', access: 'user', resource: 'note', topics: ['post'] };

export const noteRoutes = {
  list: defineRoute({
    ...noteRoute,
    method: 'GET',
    path: '/notes',
    output: v.object({ items: v.array(NoteSchema), next_cursor: v.nullable(v.string()) }),
  }),
  get: defineRoute({ ...noteRoute, method: 'GET', path: '/notes/:id', output: NoteSchema }),
  create: defineRoute({
    ...noteRoute,
    method: 'POST',
    path: '/notes',
    body: v.object({ text: v.string() }),
    output: NoteSchema,
    status: 201,
  }),
  update: defineRoute({ ...noteRoute, method: 'PATCH', path: '/notes/:id', output: NoteSchema }),
};

/** Replaces fetch. Each call stays pending until the test settles its entry in the result. */
export const interceptFetch = () => {
  const calls = [];
  global.fetch = (url, { headers, signal }) =>
    new Promise((resolve, reject) => {
      signal.addEventListener('abort', () => reject(new Error('Aborted')));
      calls.push({
        url,
        headers,
        respond: (body, status = 200) => {
          resolve({ ok: status < 400, status, text: async () => JSON.stringify(body) });
          return jest.advanceTimersByTimeAsync(0);
        },
      });
    });
  return calls;
};

export const createErrorBody = (code) => ({ error: { code, message: code } });
