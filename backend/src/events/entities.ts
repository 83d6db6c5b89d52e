import type { EventType } from '@hourkin/domain/api/eventFields';
import type { EventStatus, RsvpAnswer } from '@hourkin/domain/api/events';
import { EntitySchema } from 'typeorm';
import { defineColumn, defineNullableColumn, definePrimaryColumn } from '../db/columns';

/** A numeric column is written as a number, and TypeORM reads it as a string. */
type Numeric = number | string;

export interface EventRow {
  id: string;
  community_id: string;
  committee_id: string | null;
  type: EventType;
  status: EventStatus;
  title: string;
  description: string;
  starts_at: Date;
  ends_at: Date;
  location: string | null;
  goal_amount: Numeric | null;
  donation_url: string | null;
  decline_note: string | null;
  sequence: number;
  created_by: string;
  created_at: Date;
}

export const EventEntity = new EntitySchema<EventRow>({
  name: 'events',
  columns: {
    id: definePrimaryColumn('uuid'),
    community_id: defineColumn('uuid'),
    committee_id: defineNullableColumn('uuid'),
    type: defineColumn('text'),
    status: defineColumn('text'),
    title: defineColumn('text'),
    description: defineColumn('text'),
    starts_at: defineColumn('timestamptz'),
    ends_at: defineColumn('timestamptz'),
    location: defineNullableColumn('text'),
    goal_amount: defineNullableColumn('numeric'),
    donation_url: defineNullableColumn('text'),
    decline_note: defineNullableColumn('text'),
    sequence: defineColumn('integer'),
    created_by: defineColumn('uuid'),
    created_at: defineColumn('timestamptz'),
  },
});

export interface RsvpRow {
  event_id: string;
  user_id: string;
  answer: RsvpAnswer;
  answered_at: Date;
}

export const RsvpEntity = new EntitySchema<RsvpRow>({
  name: 'rsvps',
  columns: {
    event_id: definePrimaryColumn('uuid'),
    user_id: definePrimaryColumn('uuid'),
    answer: defineColumn('text'),
    answered_at: defineColumn('timestamptz'),
  },
});

export interface DonationRow {
  id: string;
  community_id: string;
  event_id: string;
  amount: Numeric;
  currency: string;
  note: string | null;
  recorded_by: string;
  created_at: Date;
}

export const DonationEntity = new EntitySchema<DonationRow>({
  name: 'donations',
  columns: {
    id: definePrimaryColumn('uuid'),
    community_id: defineColumn('uuid'),
    event_id: defineColumn('uuid'),
    amount: defineColumn('numeric'),
    currency: defineColumn('char'),
    note: defineNullableColumn('text'),
    recorded_by: defineColumn('uuid'),
    created_at: defineColumn('timestamptz'),
  },
});

export const eventEntities = [EventEntity, RsvpEntity, DonationEntity];
