import { createInterface } from 'node:readline';
import { Readable } from 'node:stream';
import { communityRoutes } from '@hourkin/domain/api/communities';
import { expect, onTestFinished, vi } from 'vitest';

/** Opens a member's live stream until the current test ends, and collects its changes. */
export const openChangeStream = async (client, communityId, headers = {}) => {
  const response = await client.send(
    communityRoutes.streamChanges,
    { params: { id: communityId } },
    headers,
  );
  expect(response.status).toBe(200);

  const body = Readable.fromWeb(response.body);
  const closed = new Promise((resolve) => body.once('close', resolve));
  onTestFinished(() => void body.destroy());

  const changes = [];
  createInterface({ input: body })
    .on('error', () => body.destroy())
    .on('line', (line) => {
      if (line.startsWith('data:')) changes.push(JSON.parse(line.slice('data:'.length)));
    });

  const waitForChange = (expectedChange) =>
    vi.waitFor(() => expect(changes).toContainEqual(expectedChange), { timeout: 10_000 });

  return { changes, closed, waitForChange };
};
