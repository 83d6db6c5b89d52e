import type { Change } from '@hourkin/domain/changes';

export type NotificationPermission = 'granted' | 'denied' | 'undetermined';

/**
 * An operator's push service. The app ships none, and its inbox and counts work without one.
 * An entry point provides one through `PushGatewayContext`.
 */
export interface PushGateway {
  /** Asks for permission if it is undetermined. Resolves to the device's token, if one is issued. */
  register: () => Promise<string | null>;
  /** Returns a function that removes `handler`. Like the stream, a message carries no user text. */
  onMessage: (handler: (message: Change) => void) => () => void;
  permissionState: () => Promise<NotificationPermission>;
}
