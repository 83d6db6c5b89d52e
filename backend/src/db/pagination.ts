import type { Page, PageQuery } from '@hourkin/domain/api/common';
import { IdSchema, InstantSchema } from '@hourkin/domain/fields';
import * as v from 'valibot';
import { ApiError } from '../errors';

export const MIN_UUID = '00000000-0000-0000-0000-000000000000';
const MAX_UUID = 'ffffffff-ffff-ffff-ffff-ffffffffffff';

type Keyset = [sortValue: string, id: string];

const createCursorSchema = (sortValueSchema: v.GenericSchema<string>) =>
  v.pipe(v.string(), v.parseJson(), v.strictTuple([sortValueSchema, IdSchema]));

const TimeCursorSchema = createCursorSchema(InstantSchema);
const TextCursorSchema = createCursorSchema(v.pipe(v.string(), v.excludes('\0')));
const DigitsCursorSchema = createCursorSchema(v.pipe(v.string(), v.digits(), v.maxLength(15)));

/** `start` sorts before every row, so the first page uses the same SQL as later pages. */
const SORT_ORDERS = {
  timeDescending: { start: ['infinity', MAX_UUID], cursorSchema: TimeCursorSchema },
  timeAscending: { start: ['-infinity', MIN_UUID], cursorSchema: TimeCursorSchema },
  textAscending: { start: ['', MIN_UUID], cursorSchema: TextCursorSchema },
  digitsAscending: { start: ['0', MIN_UUID], cursorSchema: DigitsCursorSchema },
} satisfies Record<string, { start: Keyset; cursorSchema: v.GenericSchema<string, Keyset> }>;
type SortOrder = keyof typeof SORT_ORDERS;

const decodeCursor = (cursor: string | undefined, order: SortOrder): Keyset => {
  const { start, cursorSchema } = SORT_ORDERS[order];
  if (!cursor) return start;
  const result = v.safeParse(cursorSchema, Buffer.from(cursor, 'base64url').toString());
  if (!result.success) throw new ApiError(400, 'invalid_cursor', { field: 'cursor' });
  return result.output;
};

const encodeCursor = (keyset: Keyset): string =>
  Buffer.from(JSON.stringify(keyset)).toString('base64url');

/**
 * The keyset condition for a statement that has another bound on `sortSql`. Given a row comparison,
 * PostgreSQL would start its index scan at the cursor even where that other bound is tighter.
 */
export const buildBoundedKeysetSql = (
  [sortSql, idSql]: Keyset,
  comparison: '<' | '>',
  [cursorSortSql, cursorIdSql]: Keyset,
): string => `
  ${sortSql} ${comparison}= ${cursorSortSql}
  AND (${sortSql} <> ${cursorSortSql} OR ${idSql} ${comparison} ${cursorIdSql})`;

interface PageSource<Row> {
  order: SortOrder;
  /** Selects at most `rowLimit` rows that sort strictly after `(sortValue, id)`. */
  selectRows: (bounds: [sortValue: string, id: string, rowLimit: number]) => Promise<Row[]>;
  getSortValue: (row: Row) => string;
}

/** Loads one page by keyset pagination. */
export const loadPage = async <Row extends { id: string }>(
  { cursor, limit }: PageQuery,
  { order, selectRows, getSortValue }: PageSource<Row>,
): Promise<Page<Row>> => {
  const rows = await selectRows([...decodeCursor(cursor, order), limit + 1]);
  const items = rows.slice(0, limit);
  const lastItem = items.at(-1);
  const hasNextPage = rows.length > limit && lastItem !== undefined;
  return {
    items,
    next_cursor: hasNextPage ? encodeCursor([getSortValue(lastItem), lastItem.id]) : null,
  };
};

export const mapPage = <Row, Item>(page: Page<Row>, mapRow: (row: Row) => Item): Page<Item> => ({
  items: page.items.map(mapRow),
  next_cursor: page.next_cursor,
});
