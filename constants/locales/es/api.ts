import type { Translation } from '@hourkin/domain/locales/translation';
import type { api as english } from '../en/api';

export const api: Translation<typeof english> = {
  offline: 'No tienes conexión',
  unexpected: 'Algo falló de nuestro lado. Inténtalo de nuevo.',
};
