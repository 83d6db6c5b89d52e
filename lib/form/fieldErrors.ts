import { getFieldErrors } from '@hourkin/domain/validation';
import * as v from 'valibot';
import { i18n } from '@/lib/i18n';

export type FieldErrors = Record<string, string | undefined>;

/** Moves the error of a nested path such as `member_ids.2` to its top-level field. */
export const groupErrorsByField = (errorsByPath: FieldErrors): FieldErrors => {
  const errors: FieldErrors = {};
  for (const [path, message] of Object.entries(errorsByPath)) {
    errors[path.replace(/\..*/, '')] ??= message;
  }
  return errors;
};

/** Returns undefined when `input` is valid. */
export const validateInput = (schema: v.GenericSchema, input: unknown): FieldErrors | undefined => {
  const { issues } = v.safeParse(schema, input);
  if (!issues) return undefined;
  return groupErrorsByField(
    getFieldErrors(issues, (key, values) => i18n.t(`validation.${key}`, values)),
  );
};
