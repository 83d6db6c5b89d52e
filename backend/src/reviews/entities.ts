import type { ExchangeType } from '@hourkin/domain/ledger';
import { EntitySchema } from 'typeorm';
import { defineColumn, defineNullableColumn, definePrimaryColumn } from '../db/columns';

export interface ReviewRow {
  id: string;
  community_id: string;
  subject_type: ExchangeType;
  subject_id: string;
  from_id: string;
  to_id: string;
  stars: number;
  comment: string | null;
  confirmed_minutes: number | null;
  entered_by: string | null;
  is_published: boolean;
  created_at: Date;
}

export const ReviewEntity = new EntitySchema<ReviewRow>({
  name: 'reviews',
  columns: {
    id: definePrimaryColumn('uuid'),
    community_id: defineColumn('uuid'),
    subject_type: defineColumn('text'),
    subject_id: defineColumn('uuid'),
    from_id: defineColumn('uuid'),
    to_id: defineColumn('uuid'),
    stars: defineColumn('integer'),
    comment: defineNullableColumn('text'),
    confirmed_minutes: defineNullableColumn('integer'),
    entered_by: defineNullableColumn('uuid'),
    is_published: defineColumn('boolean'),
    created_at: defineColumn('timestamptz'),
  },
});

export const reviewEntities = [ReviewEntity];
