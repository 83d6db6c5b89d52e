import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { brotliCompressSync, gzipSync } from 'node:zlib';
import express from 'express';
import request from 'supertest';
import { afterAll, expect, test } from 'vitest';
import { createWebAppRouter } from '../webApp';

const INDEX_HTML = '<!doctype html><title>Hourkin</title>';
const BUNDLE_PATH = '/entry-0123456789abcdef0123456789abcdef.js';
const BUNDLE_SOURCE = 'console.log("Hourkin");';

const webDirectory = await mkdtemp(path.join(tmpdir(), 'hourkin-web-'));
await writeFile(path.join(webDirectory, 'index.html'), INDEX_HTML);
await writeFile(path.join(webDirectory, BUNDLE_PATH), BUNDLE_SOURCE);
await writeFile(path.join(webDirectory, `${BUNDLE_PATH}.br`), brotliCompressSync(BUNDLE_SOURCE));
await writeFile(path.join(webDirectory, `${BUNDLE_PATH}.gz`), gzipSync(BUNDLE_SOURCE));
const app = express().use(createWebAppRouter(webDirectory));

afterAll(() => rm(webDirectory, { recursive: true }));

test.each(['/', '/requests/42?filter=mine', '/settings/'])(
  'serves index.html for %s',
  async (pageUrl) => {
    const response = await request(app).get(pageUrl).accept('html');
    expect(response.text).toBe(INDEX_HTML);
  },
);

test('requires revalidation of index.html', async () => {
  const response = await request(app).get('/');
  expect(response.headers['cache-control']).toBe('no-cache');
});

test('marks a hashed file as immutable', async () => {
  const response = await request(app).get(BUNDLE_PATH);
  expect(response.headers['cache-control']).toBe('public, max-age=31536000, immutable');
});

test.each([
  ['gzip, br', 'br'],
  ['gzip', 'gzip'],
  ['identity', undefined],
])('answers Accept-Encoding "%s" with Content-Encoding %s', async (acceptEncoding, expected) => {
  const response = await request(app).get(BUNDLE_PATH).set('Accept-Encoding', acceptEncoding);
  expect(response.headers['content-encoding']).toBe(expected);
  expect(response.text).toBe(BUNDLE_SOURCE);
});

test('returns 404 for a missing script', async () => {
  const response = await request(app).get('/_expo/static/js/web/missing.js');
  expect(response.status).toBe(404);
});

test('returns 404 for a POST to a page URL', async () => {
  const response = await request(app).post('/requests');
  expect(response.status).toBe(404);
});
