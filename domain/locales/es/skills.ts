import type * as english from '../en/skills';
import type { Translation } from '../translation';

export const skills: Translation<typeof english.skills> = {
  transport: 'Transporte',
  gardening: 'Jardinería',
  repairs: 'Arreglos',
  household: 'Hogar',
  cooking: 'Cocina',
  errands: 'Encargos',
  companionship: 'Compañía',
  childcare: 'Cuidado infantil',
  pets: 'Mascotas',
  technology: 'Tecnología',
  tutoring: 'Apoyo escolar',
  languages: 'Idiomas',
  arts: 'Artes',
  wellbeing: 'Bienestar',
  paperwork: 'Trámites',
  events: 'Eventos',
  other: 'Otros',
};

export const skillLevels: Translation<typeof english.skillLevels> = {
  beginner: 'Principiante',
  practised: 'Competente',
  skilled: 'Especialista',
  mentor: 'Referente',
};

export const badges: Translation<typeof english.badges> = {
  first_help: 'Primera ayuda',
  hours_10: '10 horas',
  hours_50: '50 horas',
  hours_100: '100 horas',
  first_class: 'Primera clase',
  five_stars: 'Cinco estrellas',
};
