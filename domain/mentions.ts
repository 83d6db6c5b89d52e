/** A member chosen in the picker, under the name that follows the "@" in the text. */
export interface MentionTarget {
  user_id: string;
  display_name: string;
}

export interface Mention extends MentionTarget {
  /** The index of the "@" in the text, in UTF-16 code units. */
  offset: number;
}

export interface MentionText {
  body: string;
  mentions: Mention[];
}

/** Scripts without letter case do not separate words with spaces, so they never extend a name. */
const WORD_CHARACTER = /[\p{Lu}\p{Ll}\p{N}]/u;
const QUERY_PATTERN = /@((?:[^\s@]{1,30}(?: [^\s@]{0,30})?)?)$/u;

const isWordCharacter = (text: string, index: number): boolean =>
  WORD_CHARACTER.test(text.charAt(index));

export const getMentionEnd = ({ offset, display_name }: Mention): number =>
  offset + 1 + display_name.length;

/** Matches each target to one "@Name" in `body`, in order. A target without a match is dropped. */
export const locateMentions = (body: string, targets: readonly MentionTarget[]): Mention[] => {
  // Longest first, so that "@Ana Ruiz" is not taken for "@Ana".
  let unmatched = targets
    .map((target, index) => ({ ...target, index }))
    .sort((a, b) => b.display_name.length - a.display_name.length || a.index - b.index);
  const mentions: Mention[] = [];

  for (let offset = body.indexOf('@'); offset !== -1; offset = body.indexOf('@', offset + 1)) {
    const nameStart = offset + 1;
    const match = unmatched.find(
      ({ display_name: name }) =>
        body.startsWith(name, nameStart) && !isWordCharacter(body, nameStart + name.length),
    );
    if (!match || isWordCharacter(body, offset - 1)) continue;
    unmatched = unmatched.filter((target) => target !== match);
    mentions.push({ user_id: match.user_id, display_name: match.display_name, offset });
    offset += match.display_name.length;
  }
  return mentions;
};

export interface MentionQuery {
  /** The index of the "@". */
  offset: number;
  search: string;
}

/** The unfinished "@name", of at most two words, that ends at `caretIndex`. */
export const findMentionQuery = (text: MentionText, caretIndex: number): MentionQuery | null => {
  const match = QUERY_PATTERN.exec(text.body.slice(0, caretIndex));
  if (!match || isWordCharacter(text.body, match.index - 1)) return null;
  if (text.mentions.some((mention) => mention.offset === match.index)) return null;
  return { offset: match.index, search: match[1] ?? '' };
};

/** Replaces `query` with a mention of `target`, followed by one space. */
export const insertMention = (
  text: MentionText,
  query: MentionQuery,
  target: MentionTarget,
): MentionText => {
  const before = text.body.slice(0, query.offset);
  const after = text.body.slice(query.offset + 1 + query.search.length).replace(/^ /, '');
  const body = `${before}@${target.display_name} ${after}`;
  const targets = [
    ...text.mentions.filter((mention) => mention.offset < query.offset),
    target,
    ...text.mentions.filter((mention) => mention.offset > query.offset),
  ];
  return { body, mentions: locateMentions(body, targets) };
};
