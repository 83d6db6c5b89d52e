import { mediaRoutes, type Upload } from '@hourkin/domain/api/media';
import { buildRouteUrl, parseRouteOutput } from '@hourkin/domain/api/route';
import {
  API_ORIGIN,
  buildRequestHeaders,
  handleErrorResponse,
  REQUEST_TIMEOUT_MS,
} from '@/lib/api/client';
import { ApiError, createOfflineError } from '@/lib/api/errors';
import { buildFileForm } from '@/lib/device/localFiles';
import { i18n } from '@/lib/i18n';
import { useSessionStore } from '@/lib/stores/session';
import type { LocalFile } from './localFile';

/** After the last byte is sent, the server may still have other images to resize first. */
const PROCESSING_TIMEOUT_MS = 60_000;

export interface UploadOptions {
  /** Receives the sent share of the file, from 0 to 1. */
  onProgress?: (progress: number) => void;
  signal?: AbortSignal;
}

/** `fetch` reports no progress. The timeout restarts on progress, so a slow link can finish. */
const sendForm = (form: FormData, token: string | null, { onProgress, signal }: UploadOptions) =>
  new Promise<XMLHttpRequest>((resolve) => {
    const request = new XMLHttpRequest();
    const abortRequest = () => request.abort();
    let stallTimer = setTimeout(abortRequest, REQUEST_TIMEOUT_MS);

    request.upload.onprogress = ({ loaded, total }) => {
      clearTimeout(stallTimer);
      stallTimer = setTimeout(
        abortRequest,
        loaded < total ? REQUEST_TIMEOUT_MS : PROCESSING_TIMEOUT_MS,
      );
      if (total > 0) onProgress?.(loaded / total);
    };
    request.onloadend = () => {
      clearTimeout(stallTimer);
      signal?.removeEventListener('abort', abortRequest);
      resolve(request);
    };
    signal?.addEventListener('abort', abortRequest);

    request.open('POST', API_ORIGIN + buildRouteUrl(mediaRoutes.uploadFile, {}));
    for (const [name, value] of Object.entries(buildRequestHeaders(token))) {
      request.setRequestHeader(name, value);
    }
    request.send(form);
    if (signal?.aborted) abortRequest();
  });

/** Throws an ApiError. An interrupted, stalled or aborted upload gives the offline error. */
export const uploadLocalFile = async (
  file: LocalFile,
  options: UploadOptions = {},
): Promise<Upload> => {
  const { token } = useSessionStore.getState();
  const name = file.file_name;
  const form = await buildFileForm(file);
  if (!form) throw new ApiError(400, 'file_missing', i18n.t('media.errors.missing', { name }));
  // React Native percent-encodes a part's own file name.
  form.append('file_name', name);

  const { status, responseText } = await sendForm(form, token, options);
  if (status === mediaRoutes.uploadFile.status) {
    return parseRouteOutput(mediaRoutes.uploadFile, responseText);
  }
  if (status === 0) throw createOfflineError();

  const error = handleErrorResponse(mediaRoutes.uploadFile, status, responseText, token);
  const isProxySizeLimit = status === 413 && error.code === 'unexpected';
  if (!isProxySizeLimit) throw error;
  throw new ApiError(status, 'upload_too_large', i18n.t('media.errors.rejectedSize', { name }));
};
