import type { BadgeCode } from '@hourkin/domain/badges';
import type { ExchangeType, LedgerReason, LedgerSide } from '@hourkin/domain/ledger';
import type { Skill } from '@hourkin/domain/skills';
import { EntitySchema } from 'typeorm';
import { defineColumn, defineNullableColumn, definePrimaryColumn } from '../db/columns';

export interface LedgerEntryRow {
  id: string;
  community_id: string;
  user_id: string;
  minutes: number;
  reason: LedgerReason;
  ref_id: string;
  side: LedgerSide;
  subject_type: ExchangeType;
  subject_id: string;
  counterparty_id: string | null;
  skill: Skill;
  clock_minutes: number;
  worked_on: string;
  created_at: Date;
}

export const LedgerEntryEntity = new EntitySchema<LedgerEntryRow>({
  name: 'ledger_entries',
  columns: {
    id: definePrimaryColumn('uuid'),
    community_id: defineColumn('uuid'),
    user_id: defineColumn('uuid'),
    minutes: defineColumn('integer'),
    reason: defineColumn('text'),
    ref_id: defineColumn('uuid'),
    side: defineColumn('text'),
    subject_type: defineColumn('text'),
    subject_id: defineColumn('uuid'),
    counterparty_id: defineNullableColumn('uuid'),
    skill: defineColumn('text'),
    clock_minutes: defineColumn('integer'),
    worked_on: defineColumn('date'),
    created_at: defineColumn('timestamptz'),
  },
});

export interface LedgerCorrectionRow {
  id: string;
  admin_id: string;
  note: string;
}

export const LedgerCorrectionEntity = new EntitySchema<LedgerCorrectionRow>({
  name: 'ledger_corrections',
  columns: {
    id: definePrimaryColumn('uuid'),
    admin_id: defineColumn('uuid'),
    note: defineColumn('text'),
  },
});

export interface BadgeRow {
  community_id: string;
  user_id: string;
  code: BadgeCode;
  earned_at: Date;
}

export const BadgeEntity = new EntitySchema<BadgeRow>({
  name: 'badges',
  columns: {
    community_id: definePrimaryColumn('uuid'),
    user_id: definePrimaryColumn('uuid'),
    code: definePrimaryColumn('text'),
    earned_at: defineColumn('timestamptz'),
  },
});

export const ledgerEntities = [LedgerEntryEntity, LedgerCorrectionEntity, BadgeEntity];
