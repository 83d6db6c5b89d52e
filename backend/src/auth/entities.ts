import type { NotificationKind } from '@hourkin/domain/notifications';
import type { Skill } from '@hourkin/domain/skills';
import { EntitySchema } from 'typeorm';
import {
  defineArrayColumn,
  defineColumn,
  defineNullableColumn,
  definePrimaryColumn,
} from '../db/columns';

export interface UserRow {
  id: string;
  email: string | null;
  email_confirmed_at: Date | null;
  password_hash: string | null;
  display_name: string | null;
  avatar_key: string | null;
  push_token: string | null;
  bio: string;
  offered_skills: Skill[];
  muted_notification_kinds: NotificationKind[];
  created_at: Date;
  deleted_at: Date | null;
}

export const UserEntity = new EntitySchema<UserRow>({
  name: 'users',
  columns: {
    id: definePrimaryColumn('uuid'),
    email: defineNullableColumn('text'),
    email_confirmed_at: defineNullableColumn('timestamptz'),
    password_hash: defineNullableColumn('text'),
    display_name: defineNullableColumn('text'),
    avatar_key: defineNullableColumn('text'),
    push_token: defineNullableColumn('text'),
    bio: defineColumn('text'),
    offered_skills: defineArrayColumn('text'),
    muted_notification_kinds: defineArrayColumn('text'),
    created_at: defineColumn('timestamptz'),
    deleted_at: defineNullableColumn('timestamptz'),
  },
});

export interface SessionRow {
  id: string;
  user_id: string;
  token_hash: string;
  user_agent: string;
  code_verified_at: Date | null;
  created_at: Date;
  last_used_at: Date;
}

export const SessionEntity = new EntitySchema<SessionRow>({
  name: 'sessions',
  columns: {
    id: definePrimaryColumn('uuid'),
    user_id: defineColumn('uuid'),
    token_hash: defineColumn('text'),
    user_agent: defineColumn('text'),
    code_verified_at: defineNullableColumn('timestamptz'),
    created_at: defineColumn('timestamptz'),
    last_used_at: defineColumn('timestamptz'),
  },
});

export interface EmailCodeRow {
  id: string;
  scope_hash: string;
  code_hash: string;
  attempt_count: number;
  expires_at: Date;
}

export const EmailCodeEntity = new EntitySchema<EmailCodeRow>({
  name: 'email_codes',
  columns: {
    id: definePrimaryColumn('uuid'),
    scope_hash: defineColumn('text'),
    code_hash: defineColumn('text'),
    attempt_count: defineColumn('integer'),
    expires_at: defineColumn('timestamptz'),
  },
});

export const authEntities = [UserEntity, SessionEntity, EmailCodeEntity];
