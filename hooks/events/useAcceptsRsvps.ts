import type { CommunityEvent } from '@hourkin/domain/api/events';
import { acceptsRsvps } from '@hourkin/domain/events';
import { useHasEnded } from './useHasEnded';

/** Like `acceptsRsvps`, and renders the caller again when the event ends. */
export const useAcceptsRsvps = (event: CommunityEvent): boolean =>
  !useHasEnded(event) && acceptsRsvps(event);
