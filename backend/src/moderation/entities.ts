import type { ReportReason, ReportSubjectType } from '@hourkin/domain/api/moderation';
import { EntitySchema } from 'typeorm';
import { defineColumn, defineNullableColumn, definePrimaryColumn } from '../db/columns';

export interface ReportRow {
  id: string;
  community_id: string;
  reporter_id: string;
  reported_id: string;
  subject_type: ReportSubjectType;
  subject_id: string;
  reason: ReportReason;
  note: string | null;
  created_at: Date;
  resolved_at: Date | null;
}

export const ReportEntity = new EntitySchema<ReportRow>({
  name: 'reports',
  columns: {
    id: definePrimaryColumn('uuid'),
    community_id: defineColumn('uuid'),
    reporter_id: defineColumn('uuid'),
    reported_id: defineColumn('uuid'),
    subject_type: defineColumn('text'),
    subject_id: defineColumn('uuid'),
    reason: defineColumn('text'),
    note: defineNullableColumn('text'),
    created_at: defineColumn('timestamptz'),
    resolved_at: defineNullableColumn('timestamptz'),
  },
});

export interface UserBlockRow {
  blocker_id: string;
  blocked_id: string;
  created_at: Date;
}

export const UserBlockEntity = new EntitySchema<UserBlockRow>({
  name: 'user_blocks',
  columns: {
    blocker_id: definePrimaryColumn('uuid'),
    blocked_id: definePrimaryColumn('uuid'),
    created_at: defineColumn('timestamptz'),
  },
});

export const moderationEntities = [ReportEntity, UserBlockEntity];
