import type { Translation } from '@hourkin/domain/locales/translation';
import type { calendar as english } from '../en/calendar';

export const calendar: Translation<typeof english> = {
  actions: {
    add: 'Añadir al calendario',
    added: 'En tu calendario',
    update: 'Actualizar calendario',
    remove: 'Quitar del calendario',
  },
  outcomes: {
    added: 'Añadido a tu calendario.',
    unchanged: 'Ya está en tu calendario.',
    updated: 'Tu calendario está al día.',
    removed: 'Se quitó de tu calendario.',
    downloaded: 'Abre el archivo descargado para añadirlo a tu calendario.',
  },
  fallback: {
    denied: {
      title: 'El acceso al calendario está desactivado.',
      message:
        'Abre el archivo de calendario (.ics) o toca aquí para permitir el acceso en los ajustes.',
    },
    noCalendar: {
      title: 'Este dispositivo no tiene un calendario que Hourkin pueda usar.',
      message: 'Abre el archivo de calendario (.ics).',
    },
    failed: {
      title: 'Tu calendario no lo aceptó.',
      message: 'Abre el archivo de calendario (.ics).',
    },
  },
  month: {
    previous: 'Mes anterior',
    next: 'Mes siguiente',
    current: 'Este mes',
    day_zero: '{{date}}, sin eventos',
    day_one: '{{date}}, {{count}} evento',
    day_many: '{{date}}, {{count}} de eventos',
    day_other: '{{date}}, {{count}} eventos',
  },
};
