import { createEventBuffer } from 'better-sse';
import type { LiveMessage, StreamSelector } from './messages';

export interface Stream {
  communityId: string;
  userId: string;
  sessionId: string;
  send: (encodedEvent: string) => void;
  close: () => void;
}

export const encodeEvent = (data: { kind: string; id: string }, eventName?: string): string =>
  createEventBuffer().push(data, eventName).read();

const matchesSelector = (stream: Stream, selector: StreamSelector): boolean =>
  stream.userId === selector.userId &&
  (selector.communityId === undefined || stream.communityId === selector.communityId) &&
  (selector.sessionId === undefined || stream.sessionId === selector.sessionId);

/** The open streams of this process. */
export const createStreamRegistry = () => {
  const streams = new Set<Stream>();
  let isListening = false;

  const closeStream = (stream: Stream): void => {
    streams.delete(stream);
    stream.close();
  };

  return {
    /** Returns false while the LISTEN connection is down, when a stream would miss changes. */
    addStream: (stream: Stream): boolean => {
      if (isListening) streams.add(stream);
      return isListening;
    },

    closeStream,

    dispatchMessage: (message: LiveMessage): void => {
      if (message.type === 'close') {
        for (const stream of streams) {
          if (matchesSelector(stream, message.selector)) closeStream(stream);
        }
        return;
      }

      const recipientIds = message.recipientIds && new Set(message.recipientIds);
      const encodedChange = encodeEvent(message.change);
      for (const stream of streams) {
        if (recipientIds && !recipientIds.has(stream.userId)) continue;
        if (stream.communityId === message.communityId) {
          stream.send(encodedChange);
        } else if (recipientIds && message.change.kind === 'notification') {
          // The inbox spans communities, but a subject's id stays within its own.
          stream.send(encodeEvent({ kind: 'notification', id: stream.userId }));
        }
      }
    },

    resume: (): void => {
      isListening = true;
    },

    /** Closes every stream. Clients reconnect and refetch, so no change is missed. */
    suspend: (): void => {
      isListening = false;
      streams.forEach(closeStream);
    },
  };
};

export type StreamRegistry = ReturnType<typeof createStreamRegistry>;
