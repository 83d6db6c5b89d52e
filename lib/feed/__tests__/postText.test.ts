import { findFoldIndex, splitPostText, truncateSegments } from '../postText';

const splitBody = (body) => splitPostText({ body, mentions: [] });

test.each([
  ['See https://example.org/a_(b).', ['https://example.org/a_(b)']],
  ['(www.example.org)', ['https://www.example.org']],
  ['ana@example.org', ['mailto:ana@example.org']],
  ['file:///notes.txt javascript:alert(1)', []],
])('links "%s" to %j', (body, expectedHrefs) => {
  expect(splitBody(body).flatMap((segment) => segment.href ?? [])).toEqual(expectedHrefs);
});

test.each([
  ['text slightly over the limit', 'word '.repeat(60), null],
  ['long text, after a whole word', 'neighbour '.repeat(60), 279],
  ['many short lines, after the sixth', 'a\n'.repeat(20), 11],
  ['emoji, outside a surrogate pair', `a${'🌱'.repeat(300)}`, 279],
])('finds the fold index of %s', (_description, body, expectedIndex) => {
  expect(findFoldIndex(body)).toBe(expectedIndex);
});

test('keeps a link whole when the fold falls inside it', () => {
  const segments = truncateSegments(splitBody('See https://example.org/guide today'), 10);
  expect(segments.map((segment) => segment.text).join('')).toBe('See https://example.org/guide…');
});
