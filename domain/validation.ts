import * as v from 'valibot';
import { validation } from './locales/en/validation';

export type ValidationKey = keyof typeof validation;
export type ValidationTranslator = (key: ValidationKey, values: { limit: number }) => string;

/** Type-checks a translation key that is passed as the message of a valibot action. */
export const messageKey = (key: ValidationKey): string => key;

const isValidationKey = (message: string): message is ValidationKey =>
  Object.hasOwn(validation, message);

const getValidationKey = (issue: v.BaseIssue<unknown>): ValidationKey => {
  if (isValidationKey(issue.message)) return issue.message;
  if (issue.input === undefined || issue.input === null) return 'required';
  return issue.type === 'picklist' ? 'choice' : 'invalid';
};

/** Maps the dot path of each invalid field to the translated message of its first issue. */
export const getFieldErrors = (
  issues: readonly v.BaseIssue<unknown>[],
  translate: ValidationTranslator,
): Record<string, string> => {
  const fieldErrors: Record<string, string> = {};
  for (const issue of issues) {
    const path = v.getDotPath(issue);
    if (path === null) continue;
    const limit = Number(issue.requirement ?? issue.expected);
    fieldErrors[path] ??= translate(getValidationKey(issue), { limit });
  }
  return fieldErrors;
};
