import type { Translation } from '@hourkin/domain/locales/translation';
import type { committees as english } from '../en/committees';

export const committees: Translation<typeof english> = {
  errors: { committee_name_taken: 'Ya hay un comité con este nombre.' },
};
