import type { Scene } from '../support/scenes';

export const scenes: Scene[] = [
  { name: 'not-found', account: 'signed-out', path: '/no-such-page' },
];
