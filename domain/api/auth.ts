import * as v from 'valibot';
import {
  createTextSchema,
  EmailSchema,
  ExistingPasswordSchema,
  NameSchema,
  NewPasswordSchema,
  SignInCodeSchema,
  SkillSchema,
} from '../fields';
import { BIO_MAX_LENGTH } from '../limits';
import { MemberSummarySchema } from './common';
import { defineRoute } from './route';

export const UserSchema = v.object({
  ...MemberSummarySchema.entries,
  email: v.string(),
  email_confirmed: v.boolean(),
  has_password: v.boolean(),
  push_token: v.nullable(v.string()),
  bio: v.string(),
  offered_skills: v.array(SkillSchema),
  created_at: v.string(),
});
/** `display_name` is empty until a user who signed up by magic link has chosen one. */
export type User = v.InferOutput<typeof UserSchema>;

const SignInResultSchema = v.object({
  token: v.string(),
  user: UserSchema,
  credentials_revoked: v.pipe(
    v.boolean(),
    v.description('True when proving an unconfirmed address ended its password and sessions.'),
  ),
});
export type SignInResult = v.InferOutput<typeof SignInResultSchema>;

/** Why a code is requested. It selects the mail's wording and the page that its link opens. */
const CodeIntentSchema = v.picklist(['sign_in', 'confirm', 'reset', 'verify']);
export type CodeIntent = v.InferOutput<typeof CodeIntentSchema>;

export const authRoutes = {
  signUp: defineRoute({
    method: 'POST',
    path: '/auth/signup',
    summary: 'Create an account and mail a code that confirms its address',
    access: 'public',
    body: v.object({ display_name: NameSchema, email: EmailSchema, password: NewPasswordSchema }),
    output: SignInResultSchema,
    status: 201,
  }),
  signIn: defineRoute({
    method: 'POST',
    path: '/auth/login',
    summary: 'Sign in with a password',
    access: 'public',
    body: v.object({ email: EmailSchema, password: ExistingPasswordSchema }),
    output: SignInResultSchema,
  }),
  signInByMagicLink: defineRoute({
    method: 'POST',
    path: '/auth/magic-link',
    summary: 'Without `code`: mail a code and answer an empty 202. With `code`: sign in',
    access: 'public',
    body: v.object({
      email: EmailSchema,
      code: v.optional(SignInCodeSchema),
      intent: v.optional(CodeIntentSchema, 'sign_in'),
    }),
    output: v.optional(SignInResultSchema),
  }),
  signOut: defineRoute({
    method: 'POST',
    path: '/auth/logout',
    summary: 'End this session',
    access: 'user',
  }),
  getCurrentUser: defineRoute({
    method: 'GET',
    path: '/me',
    summary: 'Get the signed-in user',
    access: 'user',
    output: UserSchema,
    resource: 'user',
    topics: ['account'],
  }),
  updateCurrentUser: defineRoute({
    method: 'PATCH',
    path: '/me',
    summary: 'Change the name, introduction or offered skills',
    access: 'user',
    body: v.object({
      display_name: v.optional(NameSchema),
      bio: v.optional(createTextSchema(BIO_MAX_LENGTH)),
      offered_skills: v.optional(
        v.pipe(
          v.array(SkillSchema),
          v.transform((skills) => [...new Set(skills)]),
        ),
      ),
    }),
    output: UserSchema,
    resource: 'user',
    topics: ['member', 'post', 'request', 'offer'],
  }),
  changePassword: defineRoute({
    method: 'POST',
    path: '/me/password',
    summary:
      'Set the password and end other sessions. Needs `current_password` unless this session entered a mailed code in the last 15 minutes',
    access: 'user',
    body: v.object({
      current_password: v.optional(ExistingPasswordSchema),
      password: NewPasswordSchema,
    }),
    output: UserSchema,
    resource: 'user',
    topics: ['account'],
  }),
};
