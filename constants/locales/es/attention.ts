import type { Translation } from '@hourkin/domain/locales/translation';
import type { attention as english } from '../en/attention';

export const attention: Translation<typeof english> = {
  title: 'Por atender',
  summary_one: 'asunto por revisar',
  summary_many: 'de asuntos por revisar',
  summary_other: 'asuntos por revisar',
  summaryEmpty: 'No tienes nada pendiente.',
  countAtLimit: '{{limit}}+',
  statusFilter: 'Qué asuntos mostrar',
  open: {
    label: 'Pendientes',
    emptyTitle: 'Todo en orden',
    emptyMessage:
      'Aquí verás los reportes, las solicitudes sin ayuda y las horas detenidas, para que nadie quede en el olvido.',
    toggle: 'Descartar',
    toggleLabel: 'Descartar: {{title}}',
    toggled: 'Descartado. Lo encontrarás en Descartados.',
  },
  dismissed: {
    label: 'Descartados',
    emptyTitle: 'No hay nada descartado',
    emptyMessage: 'Lo que la administración descarta se guarda aquí, por si quieres recuperarlo.',
    toggle: 'Recuperar',
    toggleLabel: 'Recuperar: {{title}}',
    toggled: 'Ya está otra vez en la lista.',
  },
  kinds: {
    report: {
      label: 'Reportes',
      hint: 'Alguien pidió a la administración que lo revise.',
      first: 'Empieza por el reporte de un miembro.',
    },
    request_unfilled: {
      label: 'Aún sin ayuda',
      hint: 'La fecha está cerca o acaba de pasar. ¿Quién podría ayudar?',
      first: 'Alguien sigue necesitando ayuda.',
    },
    review_missing: {
      label: 'Reseñas pendientes',
      hint: 'Hay horas en espera. Pregunta qué tal fue y registra la reseña en su nombre.',
      first: 'Hay horas que esperan una reseña.',
    },
    request_overdue: {
      label: 'Con retraso',
      hint: 'La fecha pasó y la ayuda no consta como terminada.',
      first: 'Hay una ayuda con retraso.',
    },
    hours_disputed: {
      label: 'Horas que no coinciden',
      hint: 'Se confirmó menos de la mitad de las horas anotadas. Conviene hablar con ambas partes.',
      first: 'Dos miembros no coinciden en las horas.',
    },
    work_cancelled: {
      label: 'Canceladas tras empezar',
      hint: 'Puede que alguien diera un tiempo que nunca se le acreditó.',
      first: 'Se canceló una ayuda ya empezada.',
    },
    event_proposed: {
      label: 'Eventos propuestos',
      hint: 'Alguien espera saber si su evento sigue adelante.',
      first: 'Hay un evento propuesto.',
    },
    newcomer_inactive: {
      label: 'Aún sin empezar',
      hint: 'Un mes y ningún intercambio. Pedirle un pequeño favor suele romper el hielo.',
      first: 'Hay alguien a quien dar la bienvenida.',
    },
  },
  details: {
    report: 'Sobre {{member}}. Lo reportó {{other}} el {{date}}.',
    request_unfilled: 'Lo pidió {{member}} para el {{date}}.',
    requester_review_missing:
      '{{other}} anotó {{logged}} el {{date}}. Falta la reseña de {{member}}.',
    volunteer_review_missing:
      '{{other}} anotó {{logged}} por ayudar a {{member}} el {{date}} y no ha escrito su reseña.',
    both_reviews_missing:
      '{{other}} anotó {{logged}} por ayudar a {{member}} el {{date}}. Faltan las dos reseñas.',
    attendee_review_missing: '{{member}} dio esta clase el {{date}}. Nadie ha escrito una reseña.',
    request_overdue: '{{other}} iba a ayudar a {{member}} el {{date}}.',
    hours_disputed: '{{other}} anotó {{logged}}. {{member}} confirmó {{confirmed}}.',
    work_cancelled: '{{other}} había empezado a ayudar a {{member}}. Se canceló el {{date}}.',
    event_proposed: '{{member}} lo propone para el {{date}}.',
    newcomer_inactive: 'Se unió el {{date}} y aún no ha dado ni recibido ayuda.',
  },
  actions: {
    report: 'Leer el reporte',
    request_unfilled: 'Abrir la solicitud',
    event_proposed: 'Publicar o rechazar',
    enterReview: 'Registrar la reseña',
    contact: 'Contactar a {{name}}',
    ask: 'Pedir ayuda a {{name}}',
  },
  ownExchange:
    'Participaste en esto, así que solo puede registrar la reseña otra persona de la administración.',
};
