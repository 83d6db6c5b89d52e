import { systemRoutes } from '@hourkin/domain/api/system';
import { useEffect } from 'react';
import { callRoute } from '@/lib/api/client';

const RETRY_DELAY_MS = 60_000;

const startCrashReports = async (): Promise<void> => {
  const { sentry_dsn: dsn } = await callRoute(systemRoutes.getClientSettings, {});
  if (!dsn) return;
  const { initializeSentry } = await import('@/lib/crashReports/sentry');
  initializeSentry(dsn);
};

/** Loads Sentry if the server has a DSN. Retries while the server is unreachable. */
export const useCrashReports = (): void => {
  useEffect(() => {
    let retryTimer: ReturnType<typeof setTimeout> | undefined;
    const attemptStart = () => {
      startCrashReports().catch(() => {
        retryTimer = setTimeout(attemptStart, RETRY_DELAY_MS);
      });
    };
    attemptStart();
    return () => clearTimeout(retryTimer);
  }, []);
};
