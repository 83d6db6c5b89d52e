import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';
import { FILE_MAX_BYTES, FILE_MAX_MEGABYTES } from '@hourkin/domain/media';
import type { Request, Response } from 'express';
import multer from 'multer';
import * as v from 'valibot';
import { ApiError } from '../errors';
import type { ReceivedFile } from './uploads';

const MULTIPART_LIMITS = {
  fileSize: FILE_MAX_BYTES,
  files: 1,
  fields: 4,
  fieldSize: 4096,
  fieldNestingDepth: 0,
};
const MULTIPART_OVERHEAD_BYTES = 64 * 1024;

/** React Native percent-encodes a part's file name, so the app sends the name as a field. */
const FieldsSchema = v.object({ file_name: v.optional(v.string()) });

const createTooLargeError = (): ApiError =>
  new ApiError(413, 'upload_too_large', { field: 'file', values: { limit: FILE_MAX_MEGABYTES } });

const throwReceiveError = (error: unknown): never => {
  if (error instanceof multer.MulterError && error.code === 'LIMIT_FILE_SIZE') {
    throw createTooLargeError();
  }
  if (error instanceof Error && 'syscall' in error) {
    throw new ApiError(503, 'media_unavailable', { cause: error });
  }
  throw new ApiError(400, 'upload_malformed', { field: 'file', cause: error });
};

/** Streams the `file` part into a temporary directory, which exists until `callback` settles. */
export const receiveFile = async <Result>(
  { request, response }: { request: Request; response: Response },
  callback: (file: ReceivedFile) => Promise<Result>,
): Promise<Result> => {
  const contentLength = Number(request.get('Content-Length'));
  if (contentLength > FILE_MAX_BYTES + MULTIPART_OVERHEAD_BYTES) throw createTooLargeError();

  const directory = await mkdtemp(path.join(tmpdir(), 'hourkin-upload-')).catch(throwReceiveError);
  try {
    const parser = multer({ dest: directory, limits: MULTIPART_LIMITS, defParamCharset: 'utf8' });
    await promisify(parser.single('file'))(request, response).catch(throwReceiveError);
    const { file } = request;
    if (!file) throw new ApiError(400, 'upload_malformed', { field: 'file' });

    const name = v.parse(FieldsSchema, request.body).file_name || file.originalname;
    return await callback({ path: file.path, name, bytes: file.size });
  } finally {
    await rm(directory, { recursive: true, force: true });
  }
};
