import type Ionicons from '@expo/vector-icons/Ionicons';
import type { Skill } from '@hourkin/domain/skills';

export type IconName = keyof typeof Ionicons.glyphMap;

export const SKILL_ICONS: Record<Skill, IconName> = {
  transport: 'car-outline',
  gardening: 'leaf-outline',
  repairs: 'hammer-outline',
  household: 'home-outline',
  cooking: 'restaurant-outline',
  errands: 'basket-outline',
  companionship: 'cafe-outline',
  childcare: 'balloon-outline',
  pets: 'paw-outline',
  technology: 'laptop-outline',
  tutoring: 'book-outline',
  languages: 'language-outline',
  arts: 'color-palette-outline',
  wellbeing: 'fitness-outline',
  paperwork: 'document-text-outline',
  events: 'megaphone-outline',
  other: 'shapes-outline',
};
