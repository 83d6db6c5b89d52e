import { useState } from 'react';
import * as v from 'valibot';
import { useDraft } from '@/hooks/useDraft';

/** A draft holds unfinished input, so the form's own schema cannot parse it. */
const FormDraftSchema = v.record(v.string(), v.unknown());

const isCompatibleValue = (draftValue: unknown, defaultValue: unknown): boolean => {
  if (defaultValue === null) return true;
  // JSON stores NaN as null, so null is restored only into a cleared date or choice.
  if (draftValue === null) return typeof defaultValue === 'string';
  return typeof draftValue === typeof defaultValue;
};

/** Overlays `draft` on `defaultValues`, ignoring unknown fields and values of another type. */
const mergeDraft = <Values extends object>(
  defaultValues: Values,
  draft: Record<string, unknown> = {},
): Values => {
  const restoredEntries = Object.entries(defaultValues)
    .filter(([name, value]) => name in draft && isCompatibleValue(draft[name], value))
    .map(([name]) => [name, draft[name]] as const);
  return { ...defaultValues, ...Object.fromEntries(restoredEntries) };
};

/** Persists a form's values under `name`. Without a `name`, nothing is stored. */
export const useFormDraft = <Values extends object>(
  name: string | undefined,
  defaultValues: Values,
) => {
  const storage = useDraft(name ?? '', FormDraftSchema);
  const [restoredDraft, setRestoredDraft] = useState(storage.draft);

  const deleteDraft = () => {
    if (name) storage.deleteDraft();
  };

  return {
    initialValues: mergeDraft(defaultValues, restoredDraft),
    hasRestoredDraft: restoredDraft !== undefined,
    saveDraft: (values: Values) => {
      if (name) storage.saveDraft(Object.fromEntries(Object.entries(values)));
    },
    deleteDraft,
    /** Deletes the draft and also removes it from `initialValues`. */
    discardDraft: () => {
      deleteDraft();
      setRestoredDraft(undefined);
    },
  };
};
