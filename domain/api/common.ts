import * as v from 'valibot';
import { createIntegerSchema } from '../fields';
import { PAGE_DEFAULT_LIMIT, PAGE_MAX_LIMIT } from '../limits';

export const ErrorResponseSchema = v.object({
  error: v.object({
    code: v.string(),
    message: v.string(),
    fields: v.optional(v.record(v.string(), v.string())),
  }),
});

/** Spread `PageQuerySchema.entries` into the query schema of a list that has filters. */
export const PageQuerySchema = v.object({
  cursor: v.optional(v.string()),
  limit: v.optional(
    v.pipe(
      v.union([v.string(), v.number()]),
      v.transform(Number),
      createIntegerSchema(1, PAGE_MAX_LIMIT),
    ),
    PAGE_DEFAULT_LIMIT,
  ),
});
export type PageQuery = v.InferOutput<typeof PageQuerySchema>;

export interface Page<Item> {
  items: Item[];
  next_cursor: string | null;
}

export const createPageSchema = <Item extends v.GenericSchema<unknown, { id: string }>>(
  itemSchema: Item,
) => v.object({ items: v.array(itemSchema), next_cursor: v.nullable(v.string()) });

/** A member as embedded in other resources. */
export const MemberSummarySchema = v.object({
  id: v.string(),
  display_name: v.string(),
  avatar_url: v.nullable(v.string()),
});
export type MemberSummary = v.InferOutput<typeof MemberSummarySchema>;
