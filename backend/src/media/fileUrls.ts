import type { FileVariant } from '@hourkin/domain/api/media';
import { API_PREFIX } from '@hourkin/domain/api/route';
import type { Settings } from '../settings';
import { signValue } from '../signing';

const SIGNING_WINDOW_SECONDS = 12 * 60 * 60;

interface FileLink {
  storageKey: string;
  variant: FileVariant;
  /** For a post's file: the member whose access each download checks again. */
  viewerId?: string;
  /** Signed but not sent, so hiding a post invalidates every link issued before. */
  isHidden?: boolean;
}

export const signFileLink = (
  settings: Settings,
  { storageKey, variant, viewerId = '', isHidden = false }: FileLink,
  expires: number,
): string =>
  signValue(settings, 'file', `${storageKey}:${variant}:${viewerId}:${isHidden}:${expires}`);

/** The URL is constant within one 12-hour window and expires at the end of the next. */
export const signFileUrl = (settings: Settings, link: FileLink): string => {
  const windowIndex = Math.floor(Date.now() / 1000 / SIGNING_WINDOW_SECONDS);
  const expires = (windowIndex + 2) * SIGNING_WINDOW_SECONDS;
  const signature = signFileLink(settings, link, expires);
  const viewerParameter = link.viewerId ? `&viewer=${link.viewerId}` : '';
  const query = `variant=${link.variant}${viewerParameter}&expires=${expires}&signature=${signature}`;
  return `${settings.API_URL}${API_PREFIX}/files/${link.storageKey}?${query}`;
};

/** The URL of a member's picture or a community's logo. */
export const signAvatarUrl = (settings: Settings, storageKey: string | null): string | null =>
  storageKey === null ? null : signFileUrl(settings, { storageKey, variant: 'avatar' });
