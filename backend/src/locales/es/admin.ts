import type { Translation } from '@hourkin/domain/locales/translation';
import type { admin as english } from '../en/admin';

export const admin: Translation<typeof english> = {
  errors: {
    owner_protected:
      'Nadie más puede dar de baja ni quitar de la administración a quien es titular.',
    owner_required: 'Solo quien es titular puede ceder la comunidad.',
    last_admin:
      'Solo tú administras esta comunidad. Suma antes a otro miembro a la administración.',
    member_not_active: 'Esa persona ya no es miembro de esta comunidad.',
    member_has_left: 'Decidió irse. Puede volver con el código de invitación.',
    missing_review_own_exchange:
      'Participaste en esto, así que debe registrar la reseña otra persona de la administración.',
    missing_review_not_due: 'No hay horas que esperen esa reseña.',
    missing_review_too_early: 'Tiene {{days}} días para escribir su propia reseña.',
    correction_receiver_unknown: 'Esa persona no pagó este intercambio.',
    correction_not_lower: 'Una corrección solo puede reducir las horas ya acreditadas.',
    correction_benefits_caller:
      'Saldrías ganando, así que debe corregirlo otra persona de la administración.',
  },
};
