import pino, { type DestinationStream, type Logger } from 'pino';
import type { Settings } from './settings';

/** Omits the other properties of an error: those of a query error hold user data. */
const serializeError = (error: unknown): unknown =>
  error instanceof Error
    ? { type: error.name, stack: error.stack, cause: serializeError(error.cause) }
    : undefined;

/** Writes lines in batches. pino flushes the last batch when the process exits. */
const createStandardOutput = (): DestinationStream =>
  pino.destination({ sync: false, minLength: 8192, periodicFlush: 100 });

export const createLogger = (settings: Settings, destination = createStandardOutput()): Logger =>
  pino({ level: settings.LOG_LEVEL, serializers: { err: serializeError } }, destination);
