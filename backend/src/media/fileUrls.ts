import type { FileVariant } from '@hourkin/domain/api/media';
import { API_PREFIX } from '@hourkin/domain/api/route';
import type { Settings } from '../settings';
import { signValue } from '../signing';

const SIGNING_WINDOW_SECONDS = 12 * 60 * 60;
const AVATAR_CACHE_SIZE = 10_000;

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

/** A URL is constant within one 12-hour window and expires at the end of the next. */
const getExpiry = (): number =>
  (Math.floor(Date.now() / 1000 / SIGNING_WINDOW_SECONDS) + 2) * SIGNING_WINDOW_SECONDS;

export const signFileUrl = (settings: Settings, link: FileLink): string => {
  const expires = getExpiry();
  const signature = signFileLink(settings, link, expires);
  const viewerParameter = link.viewerId ? `&viewer=${link.viewerId}` : '';
  const query = `variant=${link.variant}${viewerParameter}&expires=${expires}&signature=${signature}`;
  return `${settings.API_URL}${API_PREFIX}/files/${link.storageKey}?${query}`;
};

/** The same pictures recur on every page, and their links do not depend on the viewer. */
let avatarCache: { settings: Settings; expires: number; urls: Map<string, string> } | undefined;

const getAvatarUrls = (settings: Settings): Map<string, string> => {
  const expires = getExpiry();
  if (avatarCache?.settings !== settings || avatarCache.expires !== expires) {
    avatarCache = { settings, expires, urls: new Map() };
  }
  if (avatarCache.urls.size >= AVATAR_CACHE_SIZE) avatarCache.urls.clear();
  return avatarCache.urls;
};

/** The URL of a member's picture or a community's logo. */
export const signAvatarUrl = (settings: Settings, storageKey: string | null): string | null => {
  if (storageKey === null) return null;
  const urls = getAvatarUrls(settings);
  const url = urls.get(storageKey) ?? signFileUrl(settings, { storageKey, variant: 'avatar' });
  urls.set(storageKey, url);
  return url;
};
