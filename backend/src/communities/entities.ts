import type { AdminAction } from '@hourkin/domain/adminActions';
import type { MembershipStatus, Role } from '@hourkin/domain/api/communities';
import { EntitySchema } from 'typeorm';
import { defineColumn, defineNullableColumn, definePrimaryColumn } from '../db/columns';

export interface CommunityRow {
  id: string;
  name: string;
  description: string;
  logo_key: string | null;
  join_code: string;
  time_zone: string;
  currency: string;
  created_by: string;
  owner_id: string;
  created_at: Date;
}

export const CommunityEntity = new EntitySchema<CommunityRow>({
  name: 'communities',
  columns: {
    id: definePrimaryColumn('uuid'),
    name: defineColumn('text'),
    description: defineColumn('text'),
    logo_key: defineNullableColumn('text'),
    join_code: defineColumn('char'),
    time_zone: defineColumn('text'),
    currency: defineColumn('char'),
    created_by: defineColumn('uuid'),
    owner_id: defineColumn('uuid'),
    created_at: defineColumn('timestamptz'),
  },
});

export interface MembershipRow {
  community_id: string;
  user_id: string;
  role: Role;
  status: MembershipStatus;
  has_left: boolean;
  joined_at: Date;
}

export const MembershipEntity = new EntitySchema<MembershipRow>({
  name: 'memberships',
  columns: {
    community_id: definePrimaryColumn('uuid'),
    user_id: definePrimaryColumn('uuid'),
    role: defineColumn('text'),
    status: defineColumn('text'),
    has_left: defineColumn('boolean'),
    joined_at: defineColumn('timestamptz'),
  },
});

export interface AdminLogEntryRow {
  id: string;
  community_id: string;
  actor_id: string;
  action: AdminAction;
  subject_id: string;
  created_at: Date;
}

export const AdminLogEntryEntity = new EntitySchema<AdminLogEntryRow>({
  name: 'admin_log_entries',
  columns: {
    id: definePrimaryColumn('uuid'),
    community_id: defineColumn('uuid'),
    actor_id: defineColumn('uuid'),
    action: defineColumn('text'),
    subject_id: defineColumn('uuid'),
    created_at: defineColumn('timestamptz'),
  },
});

export const communityEntities = [CommunityEntity, MembershipEntity, AdminLogEntryEntity];
