import type { Translation } from '@hourkin/domain/locales/translation';
import type { account as english } from '../en/account';

export const account: Translation<typeof english> = {
  errors: {
    account_email_taken: 'Otra cuenta ya usa esta dirección.',
    account_email_unchanged: 'Esta ya es tu dirección.',
  },
  device: {
    browser: '{{browser}} en {{system}}',
    app: 'App de Hourkin en {{system}}',
    unknown: 'Dispositivo desconocido',
  },
};
