import type { Translation } from '@hourkin/domain/locales/translation';
import type { ui as english } from '../en/ui';

export const ui: Translation<typeof english> = {
  appName: 'Hourkin',
  loading: 'Cargando',
  retry: 'Reintentar',
  hoursUnit: 'h',
  chartBar: '{{label}}: {{value}}',
  firstBadgeFace: '1.ª',
  stepStates: { done: 'Hecho', current: 'Ahora', upcoming: 'Después', cancelled: 'Detenido' },
  error: { title: 'No se pudo cargar' },
  offline: {
    title: 'No tienes conexión',
    message: 'Hace falta conexión para cargar esto. Revísala e inténtalo de nuevo.',
    banner: 'Sin conexión. Ves lo último guardado.',
  },
  stale: { banner: 'No se pudo actualizar. Ves lo último guardado.' },
  unavailable: {
    title: 'Esto ya no está aquí',
    message: 'Puede que se haya eliminado o que sea de otra comunidad.',
  },
  crash: {
    title: 'Algo salió mal',
    message: 'Hourkin no pudo mostrar esta pantalla. Tus horas están a salvo. Inténtalo de nuevo.',
  },
};
