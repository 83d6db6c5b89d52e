import { pipeline } from 'node:stream/promises';
import { mediaRoutes } from '@hourkin/domain/api/media';
import { getUser } from '../auth/users';
import { getCommunity } from '../communities/queries';
import type { RateLimit } from '../db/rateLimiter';
import { handleCommand, handleHttp, type RouteHandler } from '../http/handlers';
import { openSignedFile } from './downloads';
import { RESIZED_IMAGE_MIME_TYPE } from './images';
import { receiveFile } from './multipart';
import { setAvatar, setLogo } from './pictures';
import { createUpload } from './uploads';

const UPLOAD_LIMIT: RateLimit = {
  name: 'upload',
  points: 400,
  durationSeconds: 3600,
  errorCode: 'upload_rate_limited',
};

const uploadHandler = handleHttp(mediaRoutes.uploadFile, async (context, _input, http) => {
  await context.rateLimiter.consume(UPLOAD_LIMIT, context.userId);
  const upload = await receiveFile(http, (file) => createUpload(context, file));
  http.response.status(mediaRoutes.uploadFile.status).json(upload);
});

const downloadHandler = handleHttp(
  mediaRoutes.getFile,
  async (context, { params, query }, { response }) => {
    const { upload, content, remainingSeconds } = await openSignedFile(context, params.id, query);
    if (upload.kind === 'document') response.attachment(upload.file_name);
    if (query.variant === 'full')
      response.type(upload.mime).set('Content-Length', String(upload.bytes));
    else response.type(RESIZED_IMAGE_MIME_TYPE);
    response.set({
      'Cache-Control': `private, max-age=${remainingSeconds}, immutable`,
      'Content-Security-Policy': "default-src 'none'; sandbox allow-downloads",
      // The signature is the access check, so the web app may be on another origin.
      'Cross-Origin-Resource-Policy': 'cross-origin',
    });
    await pipeline(content, response);
  },
);

export const mediaHandlers: RouteHandler[] = [
  uploadHandler,
  downloadHandler,
  handleCommand(mediaRoutes.setAvatar, {
    execute: (context, { body }) => setAvatar(context, body.storage_key),
    load: getUser,
  }),
  handleCommand(mediaRoutes.removeAvatar, {
    execute: (context) => setAvatar(context, null),
    load: getUser,
  }),
  handleCommand(mediaRoutes.setLogo, {
    execute: (context, { body }) => setLogo(context, body.storage_key),
    load: getCommunity,
  }),
  handleCommand(mediaRoutes.removeLogo, {
    execute: (context) => setLogo(context, null),
    load: getCommunity,
  }),
];
