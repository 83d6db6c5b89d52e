import { sharedSpanish } from '@hourkin/domain/locales/es/index';
import type { Translation } from '@hourkin/domain/locales/translation';
import type { communities as english } from '../en/communities';

export const communities: Translation<typeof english> = {
  errors: {
    code_not_found: 'Código no encontrado',
    member_removed: 'Te dieron de baja en esta comunidad. La administración puede readmitirte.',
  },
  formerMember: sharedSpanish.formerMember,
  invitation: {
    title: 'Invitación a {{name}}',
    appName: 'Hourkin',
    heading: 'Te invitamos a unirte a',
    explanation:
      'Ayuda a alguien una hora y gana una hora para usarla con quien quieras. No necesitas saldo para pedir ayuda.',
    scan: 'Escanéalo con la cámara de tu teléfono',
    typeCode: 'O entra en {{host}}, regístrate y escribe el código',
  },
};
