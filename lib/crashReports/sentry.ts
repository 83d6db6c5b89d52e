import { authRoutes } from '@hourkin/domain/api/auth';
import { buildRouteUrl } from '@hourkin/domain/api/route';
import { captureException, init } from '@sentry/react-native';
import Constants from 'expo-constants';
import { Platform } from 'react-native';
import * as v from 'valibot';
import { useCacheStore } from '@/lib/stores/cache';
import { redactEvent } from './redactEvent';
import { connectReportSender, type CrashReport } from './reportQueue';

const getCurrentUserId = (): string | undefined => {
  const route = authRoutes.getCurrentUser;
  const user = useCacheStore.getState().entries[buildRouteUrl(route, {})]?.data;
  return v.is(route.output, user) ? user.id : undefined;
};

const sendReport = ({ error, tags }: CrashReport): void => {
  // All API errors have the same stack, by which Sentry would merge them into one issue.
  captureException(error, tags && { tags, fingerprint: [tags.route, String(tags.status)] });
};

export const initializeSentry = (dsn: string): void => {
  init({
    dsn,
    release: `hourkin-${Platform.OS}@${Constants.expoConfig?.version}`,
    // The native SDKs send their own events, which do not pass through beforeSend.
    enableNative: false,
    enableNativeNagger: false,
    enableAutoSessionTracking: false,
    sendClientReports: false,
    maxBreadcrumbs: 0,
    beforeSend: (event) => redactEvent(event, getCurrentUserId()),
  });
  connectReportSender(sendReport);
};
