import { getMentionEnd, type MentionText } from '@hourkin/domain/mentions';
import { find as findLinks } from 'linkifyjs';

export type TextSegment =
  { kind: 'text'; text: string } | { kind: 'link' | 'mention'; text: string; href: string };

const FOLDED_LENGTH = 280;
const FOLDED_LINE_COUNT = 6;
/** Text is folded only beyond this multiple of the limits, so unfolding reveals more than a word. */
const FOLD_THRESHOLD_RATIO = 1.4;
const ALLOWED_SCHEME = /^(https?|mailto):/i;

const splitLinks = (text: string): TextSegment[] => {
  const segments: TextSegment[] = [];
  let readIndex = 0;
  for (const { start, end, value, href } of findLinks(text, { defaultProtocol: 'https' })) {
    if (!ALLOWED_SCHEME.test(href)) continue;
    segments.push({ kind: 'text', text: text.slice(readIndex, start) });
    segments.push({ kind: 'link', text: value, href });
    readIndex = end;
  }
  return [...segments, { kind: 'text', text: text.slice(readIndex) }];
};

export const splitPostText = ({ body, mentions }: MentionText): TextSegment[] => {
  const segments: TextSegment[] = [];
  let readIndex = 0;
  for (const mention of mentions) {
    segments.push(...splitLinks(body.slice(readIndex, mention.offset)));
    readIndex = getMentionEnd(mention);
    const text = body.slice(mention.offset, readIndex);
    segments.push({ kind: 'mention', text, href: `/members/${mention.user_id}` });
  }
  return [...segments, ...splitLinks(body.slice(readIndex))].filter(({ text }) => text !== '');
};

/** The length of the part of `body` that shows while it is folded; null when it is short. */
export const findFoldIndex = (body: string): number | null => {
  const lines = body.split('\n');
  const overflowRatio = Math.max(body.length / FOLDED_LENGTH, lines.length / FOLDED_LINE_COUNT);
  if (overflowRatio <= FOLD_THRESHOLD_RATIO) return null;

  const firstLines = lines.slice(0, FOLDED_LINE_COUNT).join('\n');
  if (firstLines.length <= FOLDED_LENGTH) return firstLines.trimEnd().length;
  // Drops a partial word or, in a script without spaces, half of a surrogate pair.
  return firstLines.slice(0, FOLDED_LENGTH).replace(/\s+\S{0,30}$|[\uD800-\uDBFF]$/, '').length;
};

/** Cuts `segments` after `maxLength` characters. A link or a mention is never cut. */
export const truncateSegments = (segments: TextSegment[], maxLength: number): TextSegment[] => {
  const keptSegments: TextSegment[] = [];
  let remainingLength = maxLength;
  for (const segment of segments) {
    if (remainingLength <= 0) break;
    const text = segment.kind === 'text' ? segment.text.slice(0, remainingLength) : segment.text;
    keptSegments.push({ ...segment, text });
    remainingLength -= text.length;
  }
  return [...keptSegments, { kind: 'text', text: '…' }];
};
