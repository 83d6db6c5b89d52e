import { execFile } from 'node:child_process';
import { mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';
import { postRoutes } from '@hourkin/domain/api/posts';
import { walletRoutes } from '@hourkin/domain/api/wallet';
import { afterAll, expect, it } from 'vitest';
import { createTemporaryDatabase } from '../../../dev/database';
import { completeExchange } from '../../../dev/exchanges';
import { createPdf, uploadFile } from '../../../dev/files';
import {
  createApiClient,
  createTestCommunity,
  signInUser,
  startTestServer,
} from './support/testServer';

const guide = await readFile('docs/backup.md', 'utf8');
const workDirectory = await mkdtemp(path.join(tmpdir(), 'hourkin-backup-'));
const emptyDatabase = await createTemporaryDatabase();
afterAll(() => Promise.all([emptyDatabase.drop(), rm(workDirectory, { recursive: true })]));

/** Runs the first shell block under `heading` in the guide, and returns its output. */
const runDocumentedStep = async (heading: string, environment) => {
  const [, script] = new RegExp(`^## ${heading}$.*?^\`\`\`sh$(.*?)^\`\`\`$`, 'ms').exec(guide);
  const env = { ...process.env, ...environment, BACKUP_DIR: path.join(workDirectory, 'backup') };
  return (await promisify(execFile)('sh', ['-ec', script], { env })).stdout;
};

const original = await startTestServer();
const { community, params, walter, priya } = await createTestCommunity(original.url);
await completeExchange({ communityId: community.id, requester: walter, volunteer: priya });
const document = createPdf();
const { storage_key } = await uploadFile(walter, document);
await walter.call(postRoutes.createPost, {
  params,
  body: { body: 'Minutes of the meeting', attachments: [{ storage_key }] },
});

const target = { DATABASE_URL: emptyDatabase.url, MEDIA_DIR: path.join(workDirectory, 'media') };
await runDocumentedStep('Back up', original.environment);
await runDocumentedStep('Restore', target);
const restored = await startTestServer(target);

it('restores a ledger that sums to zero', async () => {
  expect(await runDocumentedStep('Verify', target)).toBe('2|0\n');
});

it('serves a restored document to a restored session', async () => {
  const client = createApiClient(restored.url, priya.token);
  const { items } = await client.call(postRoutes.listPosts, { params });

  const response = await fetch(items[0].attachments[0].url);

  expect(Buffer.from(await response.arrayBuffer())).toEqual(document.buffer);
});

it('adds a new exchange to the restored balance', async () => {
  const requester = await signInUser(restored.url, walter);
  const volunteer = await signInUser(restored.url, priya);

  await completeExchange({ communityId: community.id, requester, volunteer });

  const wallet = await volunteer.call(walletRoutes.getWallet, { params });
  expect(wallet.balance_minutes).toBe(240);
});

it('keeps the restored ledger append-only', async () => {
  await expect(restored.runSql('DELETE FROM ledger_entries')).rejects.toThrow('append-only');
});
