import type { Translation } from '@hourkin/domain/locales/translation';
import type { wallet as english } from '../en/wallet';

export const wallet: Translation<typeof english> = {
  pdf: {
    period: 'Del {{from}} al {{to}}',
    openPeriod: 'Todos los registros hasta el {{to}}',
    issued: 'Hecho con Hourkin el {{date}}',
    page: 'Página {{page, number}} de {{pageCount, number}}',
    byCategory: 'Horas por categoría',
  },
  statement: {
    title: 'Certificado de voluntariado',
    introduction:
      '{{name}} dio este tiempo de forma voluntaria en {{community}}, un banco de tiempo comunitario. Las horas solo se registran después de las reseñas. Son horas de reloj, tras cualquier corrección: una clase cuenta una vez, sin importar cuántas personas asistan.',
    hoursGiven: 'Horas dadas',
    days: 'Días de voluntariado',
    categories: 'Tipos de ayuda',
    byDay: 'Día a día',
    date: 'Fecha',
    category: 'Categoría',
    activity: 'Actividad',
    hours: 'Horas',
    activities: { request: 'Ayudó a un miembro', class: 'Dio una clase' },
    total: 'Total de horas',
    confirmation: 'Confirmación',
    confirmationText:
      'Confirmo que en los registros de {{community}} constan {{hours}} horas dadas por {{name}} en este periodo.',
    signature: 'Firma de quien coordina',
    signatoryName: 'Nombre de quien coordina',
  },
};
