const UNKNOWN_ID = 'ABCDEF00-0000-4000-8000-000000000000';

const TEXTS = [
  'Plain text',
  '',
  ' \n\t',
  'a\0b',
  'password\0',
  '\ud800',
  'lone \udc00 surrogate',
  '\u202e\u200b\ufeff\uffff',
  '\u0001\u001b[31m\u007f',
  '\u0301\u0301\u0301',
  'Reunión 会議 مرحبا 👨‍👩‍👧',
  `'"; -- \\`,
  '%_\\',
  '(a|*[ & !:*',
  '\\u0000',
  '{{limit}} $t(errors.internal) $& %s',
  'a\r\nX-Header: b',
  '=1+1',
  '../a/b',
  '__proto__',
  'x'.repeat(5000),
];

const DATES = [
  '1970-01-01',
  '2199-12-31',
  '2028-02-29',
  '2027-02-30',
  '0000-00-00',
  '1970-01-01T00:00:00+14:00',
  '2100-03-14T02:30:00.123456789-05:00',
  '2100-03-15T00:00:00Z',
  '2199-12-31T23:59:59.999-23:59',
  '2100-02-30T10:00:00Z',
  '2100-01-01T24:60:60Z',
  '+275760-09-13T00:00:00Z',
  'infinity',
];

const FORMATTED_TEXTS = [
  UNKNOWN_ID,
  ...['Name@Example.org', "o'neil+tag@例え.example", 'a..b@example.org'],
  ...['12345678', 'abc-234', 'https://example.org/%zz?\ud800'],
  ...['asia/calcutta', 'SystemV/EST5', 'CTT', 'JPY', 'xxx'],
];

const NUMBERS = [0, -1, 1, 15, 0.001, 12.5, 2 ** 31, -(2 ** 53), 999_999_999_999.99, 1e21, 1e308];
const OTHER_TYPES = [null, true, false, [], ['a', 'b'], [[null]], {}, { toString: 1, length: 9 }];

/** Values that are malformed for most fields, and valid but unusual for some. */
export const EDGE_VALUES = [...TEXTS, ...DATES, ...FORMATTED_TEXTS, ...NUMBERS, ...OTHER_TYPES];

/** Well-formed cursors around each value. */
export const EDGE_CURSORS = EDGE_VALUES.map((sortValue) =>
  Buffer.from(JSON.stringify([sortValue, UNKNOWN_ID])).toString('base64url'),
);
