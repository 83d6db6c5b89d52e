import type { Translation } from '@hourkin/domain/locales/translation';
import type { requests as english } from '../en/requests';

export const requests: Translation<typeof english> = {
  errors: {
    request_own: 'No puedes aceptar tu propia solicitud.',
    request_addressed_to_self: 'Elige a alguien que no seas tú.',
    request_wrong_role: 'Ese paso le toca a otra persona de esta solicitud.',
    request_taken: 'Otra persona aceptó justo antes que tú. ¡Gracias por ofrecerte!',
    request_changed: 'Esta solicitud acaba de cambiar. Vuelve a leerla antes de seguir.',
    request_is_open: 'Nadie ha aceptado aún esta solicitud.',
    request_is_accepted: 'Esta solicitud está aceptada y aún no se ha marcado como terminada.',
    request_is_completed: 'Esta solicitud ya está marcada como terminada.',
    request_is_closed: 'Esta solicitud está cerrada y sus horas, acreditadas.',
    request_is_cancelled: 'Esta solicitud se canceló.',
    request_terms_fixed: 'Alguien ya aceptó, así que solo pueden cambiar la fecha y el lugar.',
    request_already_public: 'Toda la comunidad ya puede ver esta solicitud.',
    request_already_declined: 'Ya dijiste que no puedes ayudar con esto.',
    request_already_started: 'La ayuda ya empezó.',
    request_hours_confirmed: 'Estas horas ya están confirmadas y no se pueden cambiar.',
    request_worked_in_future: 'Elige hoy o un día anterior.',
    request_confirmation_missing: 'Confirma las horas que se van a acreditar.',
    request_confirmation_too_high: 'Puedes confirmar como máximo lo anotado: {{hours}} h.',
    request_review_exists: 'Esa reseña ya está escrita.',
    request_thread_private: 'Los mensajes son entre quien pidió la ayuda y quien la da.',
  },
};
