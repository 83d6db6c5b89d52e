import * as v from 'valibot';
import { CommentSchema, StarsSchema } from '../fields';
import { EXCHANGE_TYPES } from '../ledger';
import { MemberSummarySchema } from './common';

export const ReviewInputSchema = v.object({ stars: StarsSchema, comment: CommentSchema });

export const ReviewSchema = v.object({
  id: v.string(),
  subject_type: v.picklist(EXCHANGE_TYPES),
  subject_id: v.string(),
  from_id: v.string(),
  to_id: v.string(),
  author: MemberSummarySchema,
  stars: v.number(),
  comment: v.nullable(v.string()),
  confirmed_minutes: v.nullable(v.number()),
  entered_by_admin: v.boolean(),
  created_at: v.string(),
});
export type Review = v.InferOutput<typeof ReviewSchema>;
