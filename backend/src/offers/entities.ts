import type { OfferStatus } from '@hourkin/domain/classRules';
import type { Skill } from '@hourkin/domain/skills';
import { EntitySchema } from 'typeorm';
import { defineColumn, defineNullableColumn, definePrimaryColumn } from '../db/columns';

export interface ClassOfferRow {
  id: string;
  community_id: string;
  teacher_id: string;
  title: string;
  description: string;
  skill: Skill;
  seats: number;
  minutes: number;
  starts_at: Date;
  place: string | null;
  status: OfferStatus;
  revision: number;
  created_at: Date;
  held_at: Date | null;
  settled_at: Date | null;
}

export const ClassOfferEntity = new EntitySchema<ClassOfferRow>({
  name: 'class_offers',
  columns: {
    id: definePrimaryColumn('uuid'),
    community_id: defineColumn('uuid'),
    teacher_id: defineColumn('uuid'),
    title: defineColumn('text'),
    description: defineColumn('text'),
    skill: defineColumn('text'),
    seats: defineColumn('integer'),
    minutes: defineColumn('integer'),
    starts_at: defineColumn('timestamptz'),
    place: defineNullableColumn('text'),
    status: defineColumn('text'),
    revision: defineColumn('integer'),
    created_at: defineColumn('timestamptz'),
    held_at: defineNullableColumn('timestamptz'),
    settled_at: defineNullableColumn('timestamptz'),
  },
});

export interface ClassSeatRow {
  offer_id: string;
  offer_starts_at: Date;
  member_id: string;
  attended: boolean;
  joined_at: Date;
}

export const ClassSeatEntity = new EntitySchema<ClassSeatRow>({
  name: 'class_seats',
  columns: {
    offer_id: definePrimaryColumn('uuid'),
    offer_starts_at: defineColumn('timestamptz'),
    member_id: definePrimaryColumn('uuid'),
    attended: defineColumn('boolean'),
    joined_at: defineColumn('timestamptz'),
  },
});

export const offerEntities = [ClassOfferEntity, ClassSeatEntity];
