import type { Translation } from '@hourkin/domain/locales/translation';
import type { moderation as english } from '../en/moderation';

export const moderation: Translation<typeof english> = {
  reasons: {
    abuse: 'Es hiriente u ofensivo',
    safety: 'Me preocupa la seguridad',
    spam: 'Es publicidad o una estafa',
    privacy: 'Revela información privada',
    other: 'Otra cosa',
  },
  report: {
    title: {
      post: 'Reportar esta publicación',
      reply: 'Reportar esta respuesta',
      request: 'Reportar esta solicitud',
      review: 'Reportar esta reseña',
      member: 'Reportar a esta persona',
    },
    reason: '¿Cuál es el problema?',
    note: '¿Qué debe saber la administración?',
    privacy:
      'Solo la administración de esta comunidad ve tu reporte y tu nombre. Si alguien está en peligro, llama primero a emergencias.',
    send: 'Enviar reporte',
    sent: 'Gracias. La administración ya tiene tu reporte.',
  },
  block: {
    title: '¿Bloquear a {{name}}?',
    message:
      'Dejarás de ver sus publicaciones y respuestas, y no podrá aceptar tus solicitudes, escribirte ni mencionarte. No le avisaremos.',
    reviewNote:
      'Las reseñas pendientes con esta persona aún se pueden escribir, así que no se pierden horas.',
    confirm: 'Bloquear',
    done: 'Bloqueaste a {{name}}.',
  },
  unblock: {
    title: '¿Desbloquear a {{name}}?',
    message:
      'Volverás a ver sus publicaciones y respuestas, y podrá aceptar tus solicitudes, escribirte y mencionarte.',
    confirm: 'Desbloquear',
    done: 'Desbloqueaste a {{name}}.',
  },
  blocked: {
    title: 'Personas bloqueadas',
    hint: 'El bloqueo vale en todas las comunidades en común. Nunca avisamos a la otra persona.',
    since: 'Desde el {{date}}',
    unblockLabel: 'Desbloquear a {{name}}',
    emptyTitle: 'No has bloqueado a nadie',
    emptyMessage: 'Si alguien te molesta, abre su perfil y elige Bloquear.',
  },
  leave: {
    title: '¿Salir de {{name}}?',
    message:
      'Puedes volver cuando quieras con el código de invitación. Avisaremos a las personas afectadas.',
    confirm: 'Salir de la comunidad',
    cancel: 'Quedarme',
    done: 'Saliste de {{name}}.',
  },
  close: {
    title: '¿Salir de {{name}} y cerrarla?',
    message:
      'No queda nadie más, así que al salir se cierra para siempre. El código de invitación deja de funcionar y nadie podrá volver a ver sus publicaciones ni sus horas.',
    confirm: 'Salir y cerrar',
    done: 'Se cerró {{name}}.',
  },
  lastAdmin: {
    title: 'Antes, elige quién administrará',
    message:
      'Solo tú administras esta comunidad, y siempre tiene que haber alguien. Suma a otro miembro a la administración y vuelve aquí.',
    confirm: 'Elegir a alguien',
  },
  exit: {
    cancelled_requests_one: 'Se cancelará {{count}} solicitud de ayuda.',
    cancelled_requests_many: 'Se cancelarán {{count}} de solicitudes de ayuda.',
    cancelled_requests_other: 'Se cancelarán {{count}} solicitudes de ayuda.',
    reopened_requests_one: '{{count}} solicitud aceptada necesitará a otra persona.',
    reopened_requests_many: '{{count}} de solicitudes aceptadas necesitarán a otras personas.',
    reopened_requests_other: '{{count}} solicitudes aceptadas necesitarán a otras personas.',
    cancelled_classes_one: 'Se cancelará {{count}} clase ofrecida.',
    cancelled_classes_many: 'Se cancelarán {{count}} de clases ofrecidas.',
    cancelled_classes_other: 'Se cancelarán {{count}} clases ofrecidas.',
    seats_one: 'Quedará libre {{count}} plaza en una clase.',
    seats_many: 'Quedarán libres {{count}} de plazas en clases.',
    seats_other: 'Quedarán libres {{count}} plazas en clases.',
    rsvps_one: 'Se retirará {{count}} respuesta a un evento.',
    rsvps_many: 'Se retirarán {{count}} de respuestas a eventos.',
    rsvps_other: 'Se retirarán {{count}} respuestas a eventos.',
    committees_one: 'Quedará libre {{count}} puesto en un comité.',
    committees_many: 'Quedarán libres {{count}} de puestos en comités.',
    committees_other: 'Quedarán libres {{count}} puestos en comités.',
    due_reviews_one: 'La administración tendrá que registrar {{count}} reseña pendiente.',
    due_reviews_many: 'La administración tendrá que registrar {{count}} de reseñas pendientes.',
    due_reviews_other: 'La administración tendrá que registrar {{count}} reseñas pendientes.',
    none: 'No afecta a ninguna solicitud, clase ni evento.',
    balance: 'Se conservará el saldo de {{hours}}.',
    nextOwner: '{{name}} pasará a ser titular.',
  },
};
