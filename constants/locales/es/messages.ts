import type { Translation } from '@hourkin/domain/locales/translation';
import type { messages as english } from '../en/messages';

export const messages: Translation<typeof english> = {
  title: 'Mensajes',
  label: 'Mensaje',
  placeholder: 'Escribe un mensaje',
  send: 'Enviar mensaje',
  showEarlier: 'Ver mensajes anteriores',
  emptyTitle: 'Aún no hay mensajes',
  ownByline: 'Tú · {{time}}',
  byline: '{{name}} · {{time}}',
};
