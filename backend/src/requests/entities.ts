import type { RequestStatus } from '@hourkin/domain/requestTransitions';
import type { Skill } from '@hourkin/domain/skills';
import { EntitySchema } from 'typeorm';
import { defineColumn, defineNullableColumn, definePrimaryColumn } from '../db/columns';

export interface RequestRow {
  id: string;
  community_id: string;
  requester_id: string;
  volunteer_id: string | null;
  addressee_id: string | null;
  title: string;
  description: string;
  category: Skill;
  est_minutes: number;
  actual_minutes: number | null;
  confirmed_minutes: number | null;
  due_on: string | null;
  due_at: Date | null;
  place: string | null;
  private_details: string | null;
  status: RequestStatus;
  revision: number;
  thread_id: string;
  worked_on: string | null;
  created_at: Date;
  edited_at: Date | null;
  declined_at: Date | null;
  accepted_at: Date | null;
  started_at: Date | null;
  completed_at: Date | null;
  closed_at: Date | null;
  cancelled_at: Date | null;
}

export const RequestEntity = new EntitySchema<RequestRow>({
  name: 'requests',
  columns: {
    id: definePrimaryColumn('uuid'),
    community_id: defineColumn('uuid'),
    requester_id: defineColumn('uuid'),
    volunteer_id: defineNullableColumn('uuid'),
    addressee_id: defineNullableColumn('uuid'),
    title: defineColumn('text'),
    description: defineColumn('text'),
    category: defineColumn('text'),
    est_minutes: defineColumn('integer'),
    actual_minutes: defineNullableColumn('integer'),
    confirmed_minutes: defineNullableColumn('integer'),
    due_on: defineNullableColumn('date'),
    due_at: defineNullableColumn('timestamptz'),
    place: defineNullableColumn('text'),
    private_details: defineNullableColumn('text'),
    status: defineColumn('text'),
    revision: defineColumn('integer'),
    thread_id: defineColumn('uuid'),
    worked_on: defineNullableColumn('date'),
    created_at: defineColumn('timestamptz'),
    edited_at: defineNullableColumn('timestamptz'),
    declined_at: defineNullableColumn('timestamptz'),
    accepted_at: defineNullableColumn('timestamptz'),
    started_at: defineNullableColumn('timestamptz'),
    completed_at: defineNullableColumn('timestamptz'),
    closed_at: defineNullableColumn('timestamptz'),
    cancelled_at: defineNullableColumn('timestamptz'),
  },
});

export const requestEntities = [RequestEntity];
