import type { IconName } from '@/constants/icons';

/** `name` is both the route's file name and its key under `navigation.tabs`. */
export const TABS = [
  { name: 'feed', href: '/feed', icon: 'newspaper-outline', activeIcon: 'newspaper' },
  { name: 'requests', href: '/requests', icon: 'hand-left-outline', activeIcon: 'hand-left' },
  { name: 'offers', href: '/offers', icon: 'school-outline', activeIcon: 'school' },
  { name: 'events', href: '/events', icon: 'calendar-outline', activeIcon: 'calendar' },
  { name: 'profile', href: '/profile', icon: 'person-circle-outline', activeIcon: 'person-circle' },
] as const satisfies { name: string; href: string; icon: IconName; activeIcon: IconName }[];

export type Tab = (typeof TABS)[number];
