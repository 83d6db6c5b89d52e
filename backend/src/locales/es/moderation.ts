import type { Translation } from '@hourkin/domain/locales/translation';
import type { moderation as english } from '../en/moderation';

export const moderation: Translation<typeof english> = {
  errors: {
    report_own: 'No puedes reportarte ni reportar algo que escribiste.',
    block_self: 'No puedes bloquear tu propia cuenta.',
  },
};
