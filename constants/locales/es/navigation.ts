import type { Translation } from '@hourkin/domain/locales/translation';
import type { navigation as english } from '../en/navigation';

export const navigation: Translation<typeof english> = {
  back: 'Volver',
  mainMenu: 'Menú principal',
  skipToContent: 'Saltar al contenido',
  pageTitle: '{{title}} · Hourkin',
  tabs: {
    feed: 'Muro',
    requests: 'Solicitudes',
    offers: 'Clases',
    events: 'Eventos',
    profile: 'Perfil',
  },
  tabWithCount_one: '{{label}}, {{count}} pendiente',
  tabWithCount_many: '{{label}}, {{count}} pendientes',
  tabWithCount_other: '{{label}}, {{count}} pendientes',
  showMore: 'Ver más',
  goHome: 'Ir al inicio',
  notFound: {
    title: 'Página no encontrada',
    heading: 'No hay nada en esta dirección',
    message:
      'Puede que el enlace sea antiguo o esté mal escrito. Revísalo o sigue desde el inicio.',
  },
};
