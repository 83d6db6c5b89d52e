import { API_PREFIX } from '@hourkin/domain/api/route';
import type { Settings } from '../settings';
import { signValue } from '../signing';

const SIGNING_WINDOW_SECONDS = 12 * 60 * 60;

/** The URL is constant within one 12-hour window and expires at the end of the next. */
export const signFileUrl = (settings: Settings, storageKey: string): string => {
  const windowIndex = Math.floor(Date.now() / 1000 / SIGNING_WINDOW_SECONDS);
  const expires = (windowIndex + 2) * SIGNING_WINDOW_SECONDS;
  const signature = signValue(settings, 'file', `${storageKey}:${expires}`);
  return `${settings.API_URL}${API_PREFIX}/files/${storageKey}?expires=${expires}&signature=${signature}`;
};

/** The URL of a member's picture or a community's logo. */
export const signAvatarUrl = (settings: Settings, storageKey: string | null): string | null =>
  storageKey === null ? null : signFileUrl(settings, storageKey);
