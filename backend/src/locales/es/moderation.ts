import type { Translation } from '@hourkin/domain/locales/translation';
import type { moderation as english } from '../en/moderation';

export const moderation: Translation<typeof english> = {
  errors: {
    report_own: 'No puedes reportarte ni reportar algo que escribiste.',
    report_subject_not_removable:
      'Así solo se puede quitar el comentario de una reseña o una solicitud.',
    block_self: 'No puedes bloquear tu propia cuenta.',
  },
};
