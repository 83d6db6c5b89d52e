import * as v from 'valibot';
import { EmailSchema, ExistingPasswordSchema, SignInCodeSchema } from '../fields';
import { UserSchema } from './auth';
import { createPageSchema, PageQuerySchema } from './common';
import { defineRoute } from './route';

/** One of the two is required. `code` comes from POST /auth/magic-link for the current address. */
const IdentityProofSchema = v.object({
  password: v.optional(ExistingPasswordSchema),
  code: v.optional(SignInCodeSchema),
});
export type IdentityProof = v.InferOutput<typeof IdentityProofSchema>;

const SessionSchema = v.object({
  id: v.string(),
  device_name: v.string(),
  device_kind: v.picklist(['phone', 'tablet', 'computer', 'unknown']),
  is_current: v.boolean(),
  created_at: v.string(),
  last_used_at: v.pipe(v.string(), v.description('Updated at most once an hour.')),
});
export type Session = v.InferOutput<typeof SessionSchema>;

export const accountRoutes = {
  listSessions: defineRoute({
    method: 'GET',
    path: '/me/sessions',
    summary: 'List the signed-in devices, newest first',
    access: 'user',
    query: PageQuerySchema,
    output: createPageSchema(SessionSchema),
    resource: 'session',
    topics: ['account'],
  }),
  revokeOtherSessions: defineRoute({
    method: 'DELETE',
    path: '/me/sessions',
    summary: 'End every session except this one',
    access: 'user',
    topics: ['account'],
  }),
  revokeSession: defineRoute({
    method: 'DELETE',
    path: '/me/sessions/:id',
    summary: 'End one session',
    access: 'user',
    resource: 'session',
    topics: ['account'],
  }),
  requestEmailChange: defineRoute({
    method: 'POST',
    path: '/me/email',
    summary: 'Mail a code to a new address. Needs `password` or a mailed `code`',
    access: 'user',
    body: v.object({ email: EmailSchema, ...IdentityProofSchema.entries }),
    status: 202,
  }),
  confirmEmailChange: defineRoute({
    method: 'POST',
    path: '/me/email/confirm',
    summary: 'Move the account to the new address with the code that was mailed there',
    access: 'user',
    body: v.object({ email: EmailSchema, code: SignInCodeSchema }),
    output: UserSchema,
    resource: 'user',
    topics: ['member'],
  }),
  exportAccount: defineRoute({
    method: 'GET',
    path: '/me/export',
    summary: "Download all of the caller's data: `user`, then one list for each kind of record",
    access: 'user',
    responseType: 'application/json',
  }),
  deleteAccount: defineRoute({
    method: 'DELETE',
    path: '/me',
    summary: 'Delete the account. Needs `password` or a mailed `code`',
    access: 'user',
    body: IdentityProofSchema,
  }),
};
