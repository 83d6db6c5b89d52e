import { getRandomValues } from './device/random';

/** 128 random bits as hex. Unlike `randomUUID`, it also works on a web page served over HTTP. */
export const createRandomId = (): string =>
  Array.from(getRandomValues(new Uint8Array(16)), (byte) =>
    byte.toString(16).padStart(2, '0'),
  ).join('');
