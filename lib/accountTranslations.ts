// Importing this module adds the English text that only signed-in screens use.
import { english } from '@/constants/locales/en';
import { i18n } from './i18n';

i18n.addResourceBundle('en', 'translation', english);
