import type { ServiceContext } from '../context';
import { isDeadlock } from './errorCodes';

const MAX_ATTEMPTS = 3;

/**
 * Runs `callback` in a READ COMMITTED transaction, with a copy of `context` whose `db` is that
 * transaction. A deadlock victim runs again, so `callback` must have no effect outside the
 * database: enqueue a job for mail or file deletion.
 */
export const runInTransaction = async <Context extends ServiceContext, Result>(
  context: Context,
  callback: (transactionContext: Context) => Promise<Result>,
): Promise<Result> => {
  for (let attempt = 1; ; attempt += 1) {
    try {
      return await context.db.transaction('READ COMMITTED', (db) => callback({ ...context, db }));
    } catch (error) {
      if (!isDeadlock(error) || attempt === MAX_ATTEMPTS) throw error;
    }
  }
};
