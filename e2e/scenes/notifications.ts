import type { Scene } from '../support/scenes';

export const scenes: Scene[] = [
  { name: 'inbox', account: 'walter', path: '/inbox' },
  { name: 'inbox-empty', account: 'empty-community', path: '/inbox' },
  { name: 'settings', account: 'denise', path: '/settings/notifications' },
];
