import { afterEach, expect, test, vi } from 'vitest';
import { signAvatarUrl, signFileUrl } from '../fileUrls';

const SETTINGS = { API_URL: 'https://hourkin.example.org', APP_SECRET: 'first secret' };
const AVATAR_LINK = { storageKey: 'picture', variant: 'avatar' };

afterEach(() => vi.useRealTimers());

test('an avatar link is signed again in the next window', () => {
  vi.setSystemTime('2026-03-06T11:59:00Z');
  signAvatarUrl(SETTINGS, 'picture');
  vi.setSystemTime('2026-03-06T12:00:00Z');
  expect(signAvatarUrl(SETTINGS, 'picture')).toBe(signFileUrl(SETTINGS, AVATAR_LINK));
});

test('an avatar link is signed again under another secret', () => {
  const otherSettings = { ...SETTINGS, APP_SECRET: 'second secret' };
  signAvatarUrl(SETTINGS, 'picture');
  expect(signAvatarUrl(otherSettings, 'picture')).toBe(signFileUrl(otherSettings, AVATAR_LINK));
});
