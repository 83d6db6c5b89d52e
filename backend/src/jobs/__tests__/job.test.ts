import * as v from 'valibot';
import { expect, it, vi } from 'vitest';
import { startTestServer } from '../../__tests__/support/testServer';
import { defineTransactionalJob } from '../job';

const { services } = await startTestServer();

it('executes a transactional job once when two runners hold it', async () => {
  const execute = vi.fn();
  const job = defineTransactionalJob('example', v.null(), execute);

  await Promise.all([job.run(services, null, 'repeated'), job.run(services, null, 'repeated')]);

  expect(execute).toHaveBeenCalledTimes(1);
});

it('executes a transactional job again after it failed', async () => {
  const execute = vi.fn().mockRejectedValueOnce(new Error('First attempt failed'));
  const job = defineTransactionalJob('example', v.null(), execute);

  await expect(job.run(services, null, 'retried')).rejects.toThrow('First attempt failed');
  await job.run(services, null, 'retried');

  expect(execute).toHaveBeenCalledTimes(2);
});
