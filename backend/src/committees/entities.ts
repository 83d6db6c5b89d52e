import { EntitySchema } from 'typeorm';
import { defineColumn, defineNullableColumn, definePrimaryColumn } from '../db/columns';

export interface CommitteeRow {
  id: string;
  community_id: string;
  name: string;
  chair_id: string | null;
  created_at: Date;
}

export const CommitteeEntity = new EntitySchema<CommitteeRow>({
  name: 'committees',
  columns: {
    id: definePrimaryColumn('uuid'),
    community_id: defineColumn('uuid'),
    name: defineColumn('text'),
    chair_id: defineNullableColumn('uuid'),
    created_at: defineColumn('timestamptz'),
  },
});

export interface CommitteeMemberRow {
  committee_id: string;
  user_id: string;
}

export const CommitteeMemberEntity = new EntitySchema<CommitteeMemberRow>({
  name: 'committee_members',
  columns: {
    committee_id: definePrimaryColumn('uuid'),
    user_id: definePrimaryColumn('uuid'),
  },
});

export const committeeEntities = [CommitteeEntity, CommitteeMemberEntity];
