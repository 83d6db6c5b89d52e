import {
  findMentionQuery,
  getMentionEnd,
  insertMention,
  locateMentions,
  type MentionTarget,
} from '@hourkin/domain/mentions';
import { useRef, useState } from 'react';
import type { TextInput, TextInputSelectionChangeEvent } from 'react-native';
import type { PostDraft } from '@/lib/feed/postDraft';

type DraftText = Pick<PostDraft, 'body' | 'mentions'>;

/** Tracks the "@name" at the caret of the text field that receives `inputProps`. */
export const useMentionInput = (
  { body, mentions }: DraftText,
  onChange: (text: DraftText) => void,
) => {
  const inputRef = useRef<Pick<TextInput, 'focus'>>(null);
  const [caretIndex, setCaretIndex] = useState(0);
  // Set only to move the caret: a permanently controlled selection disturbs typing on Android.
  const [selection, setSelection] = useState<{ start: number; end: number }>();

  const text = { body, mentions: locateMentions(body, mentions) };
  const query = findMentionQuery(text, caretIndex);

  const selectMember = (target: MentionTarget): void => {
    if (!query) return;
    const indexAfterSpace = getMentionEnd({ ...target, offset: query.offset }) + 1;
    onChange(insertMention(text, query, target));
    setCaretIndex(indexAfterSpace);
    setSelection({ start: indexAfterSpace, end: indexAfterSpace });
    inputRef.current?.focus();
  };

  return {
    search: query?.search ?? null,
    selectMember,
    inputProps: {
      ref: inputRef,
      selection,
      onChange: (nextBody: string) => onChange({ body: nextBody, mentions }),
      onSelectionChange: ({ nativeEvent }: TextInputSelectionChangeEvent) => {
        setCaretIndex(nativeEvent.selection.end);
        setSelection(undefined);
      },
    },
  };
};
