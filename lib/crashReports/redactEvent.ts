import type { ErrorEvent, Exception, StackFrame } from '@sentry/react-native';

const BUNDLE_FILE_NAME = /^app:\/\/\/[^/?#]+\.(js|bundle|jsbundle)$/;

/** For an error without a stack, Sentry makes up a frame from the page's URL. */
const isBundleFrame = (frame: StackFrame): boolean =>
  BUNDLE_FILE_NAME.test(frame.filename ?? '') && frame.lineno !== undefined;

/** Omits `value`: an error's message can quote the data that caused it. */
const redactException = ({ type, mechanism, stacktrace }: Exception): Exception => ({
  type,
  mechanism: mechanism && { type: mechanism.type, handled: mechanism.handled },
  stacktrace: {
    frames: stacktrace?.frames?.filter(isBundleFrame).map((frame) => ({
      filename: frame.filename,
      function: frame.function,
      lineno: frame.lineno,
      colno: frame.colno,
    })),
  },
});

/** Builds the event that leaves the device from an allow-list of `event`'s fields. */
export const redactEvent = (event: ErrorEvent, userId: string | undefined): ErrorEvent => ({
  type: undefined,
  event_id: event.event_id,
  timestamp: event.timestamp,
  level: event.level,
  platform: event.platform,
  release: event.release,
  fingerprint: event.fingerprint,
  user: { id: userId },
  tags: { route: event.tags?.route, status: event.tags?.status },
  exception: { values: event.exception?.values?.map(redactException) },
});
