import { useContext, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type * as v from 'valibot';
import { CurrentCommunityContext, CurrentUserContext } from '@/contexts/AccountContext';
import { useToast } from '@/contexts/ToastContext';
import { buildDraftKey, readDraft, removeDraft, writeDraft } from '@/lib/stores/drafts';

/** A draft of the current user in the current community. `draft` is its value at mount. */
export const useDraft = <Value>(name: string, schema: v.GenericSchema<unknown, Value>) => {
  const { t } = useTranslation();
  const { showToast } = useToast();
  const user = useContext(CurrentUserContext);
  const community = useContext(CurrentCommunityContext);
  const key = buildDraftKey(user?.id ?? 'none', community?.id ?? 'none', name);
  const [draft] = useState(() => readDraft(key, schema));
  const hasReportedErrorRef = useRef(false);

  const reportStorageError = () => {
    if (hasReportedErrorRef.current) return;
    hasReportedErrorRef.current = true;
    showToast({ message: t('form.draft.notStored'), tone: 'error' });
  };

  return {
    draft,
    saveDraft: (value: Value): void => void writeDraft(key, value).catch(reportStorageError),
    deleteDraft: (): void => void removeDraft(key),
  };
};
