import type { Translation } from '@hourkin/domain/locales/translation';
import type { admin as english } from '../en/admin';
import { adminLog } from './adminLog';
import { attention } from './attention';

export const admin: Translation<typeof english> = {
  title: 'Administración',
  privateRequest: 'Una solicitud entre dos miembros',
  attention,
  log: adminLog,
  guard: {
    title: 'Solo para la administración',
    message: 'No administras {{name}}. En la lista de miembros verás quién lo hace.',
    action: 'Ver miembros',
  },
  groups: { people: 'Personas', hours: 'Horas', community: 'Comunidad' },
  invite: { title: 'Invitar', description: 'Comparte, imprime o renueva el código' },
  committees: { title: 'Comités', description: 'Grupos con sus eventos y publicaciones' },
  impact: { description: 'Cifras y descargas para quien financia' },
  hiddenPosts: {
    title: 'Publicaciones ocultas',
    description: 'Léelas o devuélvelas al muro',
    hint: 'Para devolver una publicación al muro, abre su menú y elige Volver a mostrar.',
    emptyTitle: 'No hay publicaciones ocultas',
    emptyMessage: 'Para quitar una publicación del muro, abre su menú y elige ocultarla.',
  },
  details: {
    title: 'Datos de la comunidad',
    description: 'Nombre, logo, zona horaria y moneda',
    timeZone: 'Zona horaria',
    currency: 'Moneda',
    searchTimeZones: 'Una gran ciudad cercana',
    searchCurrencies: 'Nombre o código',
    noMatch: 'No hay resultados. Prueba con otro nombre.',
    moreMatches: 'Usa el buscador para ver el resto.',
    regionHint:
      'La zona horaria decide en qué día cuenta cada ayuda. La moneda es para las colectas; las que ya tienen donaciones conservan la suya.',
    save: 'Guardar cambios',
    saved: 'Datos de la comunidad guardados.',
  },
  members: {
    title: 'Miembros',
    description_one: '{{count, number}} persona · roles, bajas y readmisiones',
    description_many: '{{count, number}} de personas · roles, bajas y readmisiones',
    description_other: '{{count, number}} personas · roles, bajas y readmisiones',
    filter: 'Qué miembros mostrar',
    active: 'Actuales',
    admins: 'Admins',
    removed: 'De baja',
    row: {
      active: 'Saldo {{balance}} · Dio {{given}}',
      removed: 'De baja · Saldo {{balance}}',
      left: 'Decidió irse · Saldo {{balance}}',
    },
    restore: 'Readmitir',
    restoreLabel: 'Readmitir a {{name}}',
    noMatch: {
      title: 'No encontramos a nadie',
      message: 'Revisa cómo lo escribiste o prueba con parte del nombre.',
    },
    noneRemoved: {
      title: 'Nadie está de baja',
      message: 'Aquí aparecen, con su saldo, quienes se van o reciben la baja.',
    },
  },
  member: {
    title: 'Miembro',
    balance: 'Saldo',
    given: 'Dadas',
    email: 'Enviar un correo',
    profile: 'Ver perfil',
    membership: 'Rol y participación',
    ownerProtected: 'Es titular de la comunidad. Nadie más puede cambiar su rol ni darle de baja.',
  },
  memberActions: {
    promote: {
      label: 'Sumar a la administración',
      title: '¿Sumar a {{name}} a la administración?',
      message:
        'Quien administra puede invitar y dar de baja a miembros, ocultar publicaciones, publicar eventos y corregir horas. Ve el saldo y el correo de cada miembro.',
      done: '{{name}} ya forma parte de la administración.',
    },
    demote: {
      label: 'Quitar de la administración',
      title: '¿Quitar a {{name}} de la administración?',
      message:
        'Sigue en la comunidad y conserva sus horas, pero pierde el acceso a Administración.',
      done: '{{name}} ya no forma parte de la administración.',
    },
    stepDown: {
      label: 'Dejar la administración',
      title: '¿Dejar la administración?',
      message:
        'Sigues siendo miembro. Solo otra persona de la administración podrá devolverte el acceso.',
      done: 'Ya no formas parte de la administración.',
    },
    transfer: {
      label: 'Ceder la titularidad',
      title: '¿Nombrar titular a {{name}}?',
      message:
        'Quien es titular administra la comunidad y nadie puede darle de baja. Tú sigues en la administración, y solo esa persona podrá devolverte la titularidad.',
      done: '{{name}} ya es titular.',
    },
    remove: {
      label: 'Dar de baja',
      title: '¿Dar de baja a {{name}}?',
      message:
        'Pierde el acceso de inmediato y no podrá volver con ningún código hasta que la administración lo permita. Avisaremos a las personas afectadas.',
      done: '{{name}} está de baja.',
    },
    bar: {
      label: 'Impedir que vuelva',
      title: '¿Impedir que {{name}} vuelva?',
      message:
        'Decidió irse. No podrá volver con ningún código hasta que la administración lo permita.',
      done: '{{name}} ya no puede volver a unirse.',
    },
    restore: {
      label: 'Readmitir',
      title: '¿Readmitir a {{name}}?',
      message:
        'Vuelve a ser miembro, con el saldo que tenía. Las solicitudes y clases que se cancelaron siguen canceladas.',
      done: '{{name}} vuelve a ser miembro.',
    },
  },
  missingReview: {
    title: 'Registrar la reseña de {{name}}',
    intro: 'Si puedes, pregúntale qué tal fue y anota lo que diga.',
    reviewer: '¿De quién es la reseña?',
    effect: {
      request:
        'Constará que la registró la administración y no contará para la valoración. Avisaremos a ambas personas, y las horas se acreditarán cuando estén las dos reseñas.',
      class:
        'Constará que la registró la administración y no contará para la valoración. Quien dio la clase gana las horas y quienes asistieron las pagan.',
    },
    save: 'Guardar reseña',
    saved: 'Reseña guardada.',
  },
  exchanges: {
    title: 'Intercambios',
    description: 'Consulta o corrige sus horas acreditadas',
    row: {
      request: {
        given: 'Ayudó a {{name}} · {{date}}',
        received: 'Recibió ayuda de {{name}} · {{date}}',
      },
      class: { given: 'Dio una clase · {{date}}', received: 'Clase con {{name}} · {{date}}' },
    },
    corrected: 'Corregido',
    emptyTitle: 'Aún no hay intercambios',
    emptyMessage: 'Las solicitudes y las clases aparecen aquí cuando se acreditan sus horas.',
  },
  exchange: {
    title: 'Intercambio',
    types: { request: 'Solicitud', class: 'Clase' },
    credited: 'Acreditado',
    earned: 'Ganó {{hours}}',
    paid: 'Pagó {{hours}}',
    corrections: 'Correcciones',
    correctedBy: '{{name}} · {{date}}',
  },
  correction: {
    entry: 'Corregir horas',
    description: 'Cuando se acreditaron horas de más',
    pickMember: '¿De quién son las horas?',
    title: 'Corregir las horas',
    intro: 'Una corrección solo puede reducir las horas y no se puede deshacer.',
    receiver: '¿Para quién?',
    everyone: 'Quienes asistieron',
    hours: { request: 'Horas correctas', class: 'Horas correctas por persona' },
    current: 'Ahora {{hours}}',
    note: 'Motivo',
    noteHint: 'Ambas partes lo verán en sus movimientos.',
    noEffect: 'Reduce las horas para ver qué cambia.',
    effect_one: '{{giver}} devuelve {{hours}} a {{receiver}}.',
    effect_many: '{{giver}} devuelve {{hours}} en total a {{count}} de personas.',
    effect_other: '{{giver}} devuelve {{hours}} en total a {{count}} personas.',
    ownPayment:
      'Tú pagaste estas horas, así que solo puede reducirlas otra persona de la administración.',
    save: 'Guardar corrección',
    saved: 'Horas corregidas. Ya avisamos a ambas partes.',
  },
  report: {
    title: 'Reporte',
    subjects: {
      post: 'La publicación reportada',
      reply: 'La respuesta reportada',
      request: 'La solicitud reportada',
      review: 'La reseña reportada',
      member: 'La persona reportada',
    },
    manageMember: 'Contactar o dar de baja',
    deleted: 'Eliminada',
    hidden: 'Oculta',
    cancelled: 'Cancelada',
    noComment: 'Sin comentario',
    reportedBy: 'Lo reportó',
    openPost: 'Abrir la publicación',
    openRequest: 'Abrir la solicitud',
    hidePost: {
      label: 'Ocultar la publicación',
      title: '¿Ocultar esta publicación?',
      message:
        'Saldrá del muro y avisaremos a quien la escribió. Puedes recuperarla en Publicaciones ocultas.',
    },
    deleteReply: {
      label: 'Eliminar la respuesta',
      title: '¿Eliminar esta respuesta?',
      message: 'Nadie volverá a verla y no se podrá recuperar.',
    },
    removeComment: {
      label: 'Quitar el comentario',
      title: '¿Quitar este comentario?',
      message:
        'No se podrá recuperar y avisaremos a quien lo escribió. Las estrellas y las horas no cambian.',
    },
    cancelRequest: {
      label: 'Cancelar la solicitud',
      title: '¿Cancelar esta solicitud?',
      message: 'Saldrá para siempre de las solicitudes abiertas y avisaremos a quien la hizo.',
    },
    keepContent: 'Conservar',
    resolve: 'Marcar como atendido',
    resolved: 'Reporte marcado como atendido.',
    resolvedOn: 'Se marcó como atendido el {{date}}.',
  },
};
