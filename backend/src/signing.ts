import { createHmac } from 'node:crypto';
import type { Settings } from './settings';

/** A keyed hash of `value`. `purpose` keeps a signature for one use from being valid for another. */
export const signValue = (settings: Settings, purpose: string, value: string): string =>
  createHmac('sha256', settings.APP_SECRET).update(`${purpose}:${value}`).digest('base64url');
