import type { Translation } from '@hourkin/domain/locales/translation';
import type { events as english } from '../en/events';

export const events: Translation<typeof english> = {
  errors: {
    event_organizer_required:
      'Solo puede hacerlo la administración o la persona responsable del comité del evento. Cualquier miembro puede proponer un evento.',
    event_author_required: 'Solo quien propuso este evento puede retirarlo.',
    event_is_proposed: 'Este evento aún espera la respuesta de la administración.',
    event_is_declined: 'Esta propuesta se rechazó.',
    event_is_withdrawn: 'Esta propuesta se retiró.',
    event_is_published: 'Este evento ya está publicado.',
    event_is_cancelled: 'Este evento se canceló.',
    event_ended: 'Este evento ya terminó.',
    event_proposal_expired: 'La fecha propuesta ya pasó. Cámbiala y luego publica el evento.',
    event_end_before_start: 'El final debe ser posterior al inicio.',
    event_committee_not_found: 'Ese comité ya no existe. Elige otro.',
    event_not_fundraiser: 'Solo se pueden registrar cantidades en una colecta.',
    event_has_donations: 'Ya hay cantidades registradas, así que debe seguir siendo una colecta.',
    event_amount_precision:
      'Las cantidades en {{currency}} tienen {{limit}} decimales como máximo.',
  },
};
