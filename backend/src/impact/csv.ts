import { stringify } from 'csv-stringify/sync';

/** Numbers must be passed as numbers: formula escaping would turn the string "-2" into text. */
type CsvRecord = (string | number | null)[];

interface CsvSource<Row> {
  header: string[];
  /** Selects up to `rowLimit` rows that sort after `lastRow`, which is undefined at the start. */
  selectBatch: (lastRow: Row | undefined, rowLimit: number) => Promise<Row[]>;
  toRecord: (row: Row) => CsvRecord;
}

const BATCH_ROW_COUNT = 1000;

const CSV_OPTIONS = {
  escape_formulas: true,
  record_delimiter: 'windows',
  // Spreadsheets in some regions also split cells at a semicolon or a tab.
  quoted_match: /[;\t\r\n]/,
} as const;

/**
 * Yields a CSV file one batch at a time. Each batch is its own query, so no database connection
 * is held while the generator waits for its reader.
 */
export const generateCsv = async function* <Row>({
  header,
  selectBatch,
  toRecord,
}: CsvSource<Row>): AsyncGenerator<string> {
  let rows = await selectBatch(undefined, BATCH_ROW_COUNT);
  // Without the byte order mark, Excel reads UTF-8 as a legacy code page.
  yield stringify([header], { ...CSV_OPTIONS, bom: true });
  while (rows.length > 0) {
    yield stringify(rows.map(toRecord), CSV_OPTIONS);
    rows = await selectBatch(rows.at(-1), BATCH_ROW_COUNT);
  }
};

export const convertToHours = (minutes: number): number => minutes / 60;
