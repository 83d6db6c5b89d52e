import type { Translation } from '@hourkin/domain/locales/translation';
import type { committees as english } from '../en/committees';

export const committees: Translation<typeof english> = {
  committee: 'Comité',
  create: 'Nuevo comité',
  menu: 'Opciones del comité',
  rename: 'Cambiar el nombre',
  chair: 'Responsable',
  chooseChair: 'Elegir responsable',
  chairedBy: 'A cargo de {{name}}',
  noChair: 'Aún sin responsable',
  memberCount_zero: 'Sin miembros',
  memberCount_one: '{{count, number}} miembro',
  memberCount_many: '{{count, number}} de miembros',
  memberCount_other: '{{count, number}} miembros',
  youAndOthers_zero: 'Solo tú',
  youAndOthers_one: 'Tú y otra persona',
  youAndOthers_many: 'Tú y {{count, number}} más',
  youAndOthers_other: 'Tú y {{count, number}} más',
  eventCount_zero: 'Nada previsto',
  eventCount_one: '{{count, number}} evento previsto',
  eventCount_many: '{{count, number}} de eventos previstos',
  eventCount_other: '{{count, number}} eventos previstos',
  views: { events: 'Eventos', posts: 'Muro', members: 'Miembros' },
  posts: {
    emptyTitle: 'Aún no hay publicaciones',
    emptyMessage:
      'Comparte noticias, actas o fotos de este comité. También salen en el muro de la comunidad.',
  },
  empty: {
    title: 'Aún no hay comités',
    admin:
      'Un comité es un equipo pequeño con sus eventos y publicaciones. Crea uno para el huerto, el local o la próxima colecta.',
    member:
      'Un comité es un equipo pequeño con sus eventos y publicaciones. Si quieres crear uno, habla con la administración.',
  },
  form: {
    name: 'Nombre',
    namePlaceholder: 'Comité del huerto',
    create: 'Crear comité',
    save: 'Guardar nombre',
  },
  leave: {
    action: 'Salir del comité',
    title: '¿Salir de {{name}}?',
    message:
      'Seguirás viendo sus eventos y publicaciones. La administración puede volver a añadirte.',
  },
  delete: {
    action: 'Eliminar comité',
    title: '¿Eliminar {{name}}?',
    message:
      'Sus eventos y publicaciones se conservan, sin el nombre del comité. No se puede deshacer.',
  },
  members: {
    add: 'Añadir miembro',
    added: '{{name}} ya está en el comité.',
    menu: 'Opciones para {{name}}',
    setChair: 'Nombrar responsable',
    unsetChair: 'Quitar como responsable',
    remove: 'Quitar del comité',
    removeTitle: '¿Quitar a {{name}} de este comité?',
    removeMessage: 'Sigue en la comunidad y puede volver al comité cuando quieras.',
    empty: {
      title: 'Aún no hay nadie en este comité',
      admin: 'Añade a sus miembros y elige a una persona responsable que organice sus eventos.',
      member: 'Si quieres participar, habla con la administración.',
    },
  },
};
