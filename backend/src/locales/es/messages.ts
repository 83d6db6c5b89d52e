import type { Translation } from '@hourkin/domain/locales/translation';
import type { messages as english } from '../en/messages';

export const messages: Translation<typeof english> = {
  errors: { message_no_recipient: 'No hay nadie más en esta conversación.' },
};
