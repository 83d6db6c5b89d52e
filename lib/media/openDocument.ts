import { REQUEST_TIMEOUT_MS } from '@/lib/api/client';
import { ApiError, createOfflineError } from '@/lib/api/errors';
import { invalidateQueries } from '@/lib/api/queries';
import { openFileUrl } from '@/lib/device/openFileUrl';
import { i18n } from '@/lib/i18n';

const fetchStatus = async (url: string): Promise<number> => {
  const controller = new AbortController();
  const timeout = setTimeout(() => controller.abort(), REQUEST_TIMEOUT_MS);
  try {
    return (await fetch(url, { method: 'HEAD', signal: controller.signal })).status;
  } catch {
    throw createOfflineError();
  } finally {
    clearTimeout(timeout);
  }
};

/** Checks the signed link first, so that a failure is shown in the app and not by the browser. */
export const openDocument = async (url: string): Promise<void> => {
  const status = await fetchStatus(url);
  if (status === 200) return openFileUrl(url);

  // A cached post may hold an expired link, which a refetch replaces.
  invalidateQueries(['post']);
  throw new ApiError(status, 'file_not_opened', i18n.t('media.errors.notOpened'));
};
