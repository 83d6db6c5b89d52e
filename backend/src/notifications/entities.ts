import type { BadgeCode } from '@hourkin/domain/badges';
import type { NotificationKind, NotificationSubjectType } from '@hourkin/domain/notifications';
import { EntitySchema } from 'typeorm';
import { defineColumn, defineNullableColumn, definePrimaryColumn } from '../db/columns';

export interface NotificationRow {
  id: string;
  community_id: string;
  user_id: string;
  kind: NotificationKind;
  actor_id: string | null;
  subject_type: NotificationSubjectType;
  subject_id: string;
  minutes: number | null;
  badge_code: BadgeCode | null;
  created_at: Date;
  read_at: Date | null;
}

export const NotificationEntity = new EntitySchema<NotificationRow>({
  name: 'notifications',
  columns: {
    id: definePrimaryColumn('uuid'),
    community_id: defineColumn('uuid'),
    user_id: defineColumn('uuid'),
    kind: defineColumn('text'),
    actor_id: defineNullableColumn('uuid'),
    subject_type: defineColumn('text'),
    subject_id: defineColumn('uuid'),
    minutes: defineNullableColumn('integer'),
    badge_code: defineNullableColumn('text'),
    created_at: defineColumn('timestamptz'),
    read_at: defineNullableColumn('timestamptz'),
  },
});

export const notificationEntities = [NotificationEntity];
