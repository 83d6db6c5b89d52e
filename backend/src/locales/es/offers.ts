import type { Translation } from '@hourkin/domain/locales/translation';
import type { offers as english } from '../en/offers';

export const offers: Translation<typeof english> = {
  errors: {
    class_is_teacher: 'Tú das esta clase, así que no necesitas plaza.',
    class_not_teacher: 'Solo puede hacerlo quien da esta clase.',
    class_already_joined: 'Ya tienes plaza en esta clase.',
    class_not_joined: 'No tienes plaza en esta clase.',
    class_not_attendee: 'Solo quienes asistieron pueden escribir una reseña. Tú no pagas nada.',
    class_already_reviewed: 'Ya escribiste tu reseña de esta clase.',
    class_full: 'Esta clase está completa. Si alguien la deja, quedará una plaza libre.',
    class_cancelled: 'Esta clase se canceló.',
    class_held: 'Esta clase ya se dio.',
    class_not_held: 'Podrás escribir tu reseña cuando quien da la clase haya pasado lista.',
    class_settled: 'Las horas ya están acreditadas, así que la asistencia no se puede cambiar.',
    class_started: 'Esta clase ya empezó. Si no asistes, no pagas nada.',
    class_not_started: 'Podrás pasar lista cuando empiece la clase.',
    class_start_in_past:
      'Esa hora ya pasó. Una clase puede haber empezado hace 15 minutos como máximo.',
    class_seats_taken:
      'Se apuntaron {{participantCount, number}} personas, así que la clase necesita al menos esas plazas.',
    class_cost_fixed: 'Ya se apuntó alguien, así que las horas no pueden subir.',
    class_cost_changed: 'Ahora esta clase cuesta {{hours}} h. Apúntate de nuevo si te parece bien.',
    class_attendee_unknown: 'Marca solo a quienes tienen plaza en esta clase.',
    class_thread_private: 'Los mensajes son para quien da la clase y quienes se apuntaron.',
  },
};
