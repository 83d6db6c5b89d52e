import { communityRoutes } from '@hourkin/domain/api/communities';
import { HEARTBEAT_EVENT, HEARTBEAT_HEADER, HEARTBEAT_INTERVAL_MS } from '@hourkin/domain/changes';
import type { Request, Response } from 'express';
import { authenticateMember } from '../auth/access';
import type { MemberContext } from '../context';
import { ApiError } from '../errors';
import { handleHttp, type RouteHandler } from '../http/handlers';
import { encodeEvent, type Stream } from './streamRegistry';

/** A client with this much unread output has stopped reading and is disconnected. */
const MAX_BUFFERED_BYTES = 256 * 1024;

/** The last two keep a proxy from compressing or buffering the stream. */
const STREAM_HEADERS = {
  'Content-Type': 'text/event-stream',
  'Cache-Control': 'no-store, no-transform',
  'X-Accel-Buffering': 'no',
};

const openStream = async (context: MemberContext, request: Request, response: Response) => {
  const { communityId, userId, sessionId, streams } = context;

  const sendEvent = (encodedEvent: string) => {
    if (!response.headersSent || response.writableEnded || response.destroyed) return;
    if (response.writableLength > MAX_BUFFERED_BYTES) response.destroy();
    else response.write(encodedEvent);
  };
  const heartbeat = request.get(HEARTBEAT_HEADER)
    ? encodeEvent({ kind: HEARTBEAT_EVENT, id: communityId }, HEARTBEAT_EVENT)
    : `:${HEARTBEAT_EVENT}\n\n`;
  const sendHeartbeat = () => sendEvent(heartbeat);

  const stream: Stream = {
    communityId,
    userId,
    sessionId,
    send: sendEvent,
    close: () => {
      if (response.headersSent) response.end();
      else response.destroy();
    },
  };

  if (response.closed) return;
  if (!streams.addStream(stream)) throw new ApiError(503, 'database_unavailable');
  const heartbeatTimer = setInterval(sendHeartbeat, HEARTBEAT_INTERVAL_MS);
  response.once('close', () => {
    clearInterval(heartbeatTimer);
    streams.closeStream(stream);
  });

  // A removal or sign-out that committed between the guard and addStream did not see this stream.
  await authenticateMember(context, 'communities', communityId);
  response.writeHead(200, STREAM_HEADERS);
  sendHeartbeat();
};

export const liveHandlers: RouteHandler[] = [
  handleHttp(communityRoutes.streamChanges, (context, _input, { request, response }) =>
    openStream(context, request, response),
  ),
];
