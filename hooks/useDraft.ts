import { useContext, useState } from 'react';
import type * as v from 'valibot';
import { CurrentCommunityContext, CurrentUserContext } from '@/contexts/AccountContext';
import { buildDraftKey, readDraft, removeDraft, writeDraft } from '@/lib/stores/drafts';

/** A draft of the current user in the current community. `draft` is its value at mount. */
export const useDraft = <Value>(name: string, schema: v.GenericSchema<unknown, Value>) => {
  const user = useContext(CurrentUserContext);
  const community = useContext(CurrentCommunityContext);
  const key = buildDraftKey(user?.id ?? 'none', community?.id ?? 'none', name);
  const [draft] = useState(() => readDraft(key, schema));

  return {
    draft,
    saveDraft: (value: Value): void => void writeDraft(key, value),
    deleteDraft: (): void => void removeDraft(key),
  };
};
