import { timingSafeEqual } from 'node:crypto';
import type { mediaRoutes } from '@hourkin/domain/api/media';
import type { RouteQuery } from '@hourkin/domain/api/route';
import type { FileDetails } from '@hourkin/domain/media';
import type { ServiceContext } from '../context';
import { defineQuery } from '../db/query';
import { ApiError, requireFound } from '../errors';
import { signFileLink } from './fileUrls';
import { getVariantKey } from './store';

/** A post's file needs an active member; a hidden post's file needs an admin or the author. */
const selectVisibleUpload = defineQuery<FileDetails & { is_hidden: boolean }>(`
  SELECT u.kind, u.file_name, u.bytes, u.mime, p.hidden IS TRUE AS is_hidden
  FROM uploads u
  LEFT JOIN attachments a ON a.storage_key = u.storage_key
  LEFT JOIN posts p ON p.id = a.post_id
  WHERE u.storage_key = $1 AND (p.id IS NULL OR EXISTS (
    SELECT FROM memberships m
    WHERE m.community_id = p.community_id AND m.user_id = $2 AND m.status = 'active'
      AND (NOT p.hidden OR m.role = 'admin' OR m.user_id = p.author_id)))`);

const isSameSignature = (actual: string, expected: string): boolean =>
  Buffer.byteLength(actual) === Buffer.byteLength(expected) &&
  timingSafeEqual(Buffer.from(actual), Buffer.from(expected));

/** Throws a 404 unless the link is authentic, has not expired, and its viewer still has access. */
export const openSignedFile = async (
  { db, settings, mediaStore }: ServiceContext,
  storageKey: string,
  { variant, viewer, expires, signature }: RouteQuery<typeof mediaRoutes.getFile>,
) => {
  const remainingSeconds = Number(expires) - Math.floor(Date.now() / 1000);
  const [row] = remainingSeconds > 0 ? await selectVisibleUpload(db, [storageKey, viewer]) : [];
  const upload = requireFound(row);

  const link = { storageKey, variant, viewerId: viewer, isHidden: upload.is_hidden };
  if (!isSameSignature(signature, signFileLink(settings, link, Number(expires)))) {
    throw new ApiError(404, 'not_found');
  }

  try {
    const content = await mediaStore.readFile(getVariantKey(storageKey, variant));
    return { upload, content, remainingSeconds };
  } catch (error) {
    throw new ApiError(503, 'media_unavailable', { cause: error });
  }
};
