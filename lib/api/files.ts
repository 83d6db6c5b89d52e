import type { Route, RouteInput } from '@hourkin/domain/api/route';
import { downloadRoute } from './client';
import { saveFile } from '@/lib/device/saveFile';

/** Downloads a route's file and hands it to the share sheet, or to the browser's downloads. */
export const saveRouteFile = async <R extends Route & { responseType: string }>(
  route: R,
  input: RouteInput<R>,
  fileName: string,
): Promise<void> => {
  await saveFile({
    fileName,
    mimeType: route.responseType,
    bytes: await downloadRoute(route, input),
  });
};
