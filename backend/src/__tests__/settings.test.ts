import { readFile } from 'node:fs/promises';
import { expect, it } from 'vitest';
import { loadSettings } from '../settings';

const REQUIRED_SETTINGS = {
  DATABASE_URL: 'postgres://hourkin@127.0.0.1/hourkin',
  PUBLIC_URL: 'https://hourkin.example.org',
  SMTP_URL: 'smtps://mail.example.org',
  MAIL_FROM: 'hello@example.org',
  MEDIA_DIR: '/var/lib/hourkin/media',
  APP_SECRET: 's'.repeat(32),
};

it('names every missing setting at once', () => {
  const expectedLines = Object.keys(REQUIRED_SETTINGS).map((name) => `Setting ${name} is required`);
  expect(() => loadSettings({})).toThrow(new Error(expectedLines.join('\n')));
});

it.each([
  ['APP_SECRET', '', 'is required'],
  ['APP_SECRET', 's'.repeat(31), 'must have at least 32 characters'],
  ['PORT', '70000', 'must be an integer from 0 to 65535'],
  ['TRUST_PROXY', 'true', 'must be an integer from 0 to 10'],
  ['PUBLIC_URL', 'hourkin.example.org', 'must be a URL such as https://hourkin.example.org'],
])('rejects %s=%j', (name, value, expectedReason) => {
  expect(() => loadSettings({ ...REQUIRED_SETTINGS, [name]: value })).toThrow(
    new Error(`Setting ${name} ${expectedReason}`),
  );
});

it('documents every setting', async () => {
  const guide = await readFile('docs/deployment.md', 'utf8');
  const names = Object.keys(loadSettings(REQUIRED_SETTINGS));
  expect(names.filter((name) => !guide.includes(`| \`${name}\``))).toEqual([]);
});
