import type { Translation } from '@hourkin/domain/locales/translation';
import type { posts as english } from '../en/posts';

export const posts: Translation<typeof english> = {
  errors: {
    post_author_required: 'Solo quien escribió esto puede cambiarlo.',
    post_empty: 'Escribe algo o añade una foto o un documento.',
    post_badge_not_earned: 'Esa insignia no se ha ganado en esta comunidad.',
    post_request_not_closed: 'Podrás compartirlo cuando estén las dos reseñas.',
    post_party_required: 'Solo las dos personas de este intercambio pueden compartirlo.',
    post_request_not_found: 'No encontramos esa solicitud en esta comunidad.',
    post_event_not_found: 'No encontramos ese evento en esta comunidad.',
    post_event_not_upcoming: 'Ese evento ya terminó o se canceló.',
    post_committee_not_found: 'Ese comité ya no existe. Elige otro o ninguno.',
    post_hidden: 'Esta publicación está oculta.',
    post_pin_limit:
      'Solo se pueden fijar {{limit}} publicaciones a la vez. Deja de fijar una primero.',
  },
};
