import { communityRoutes } from '@hourkin/domain/api/communities';
import { HEARTBEAT_EVENT, HEARTBEAT_HEADER, HEARTBEAT_INTERVAL_MS } from '@hourkin/domain/changes';
import { createSession, type Session } from 'better-sse';
import type { Request, Response } from 'express';
import { authenticateMember } from '../auth/access';
import type { MemberContext } from '../context';
import { ApiError } from '../errors';
import { handleHttp, type RouteHandler } from '../http/handlers';
import type { Stream } from './streamRegistry';

/** A client with this much unread output has stopped reading and is disconnected. */
const MAX_BUFFERED_BYTES = 256 * 1024;

const openStream = async (context: MemberContext, request: Request, response: Response) => {
  const { communityId, userId, sessionId, streams } = context;
  let session: Session | null = null;
  let isClosed = false;

  const pushEvent = (data: { kind: string; id: string }, eventName?: string) => {
    if (isClosed || !session?.isConnected) return;
    if (response.writableLength > MAX_BUFFERED_BYTES) response.destroy();
    else session.push(data, eventName);
  };
  const sendHeartbeat = () => {
    if (request.get(HEARTBEAT_HEADER)) {
      pushEvent({ kind: HEARTBEAT_EVENT, id: communityId }, HEARTBEAT_EVENT);
    } else if (!isClosed && session?.isConnected) {
      response.write(`:${HEARTBEAT_EVENT}\n\n`);
    }
  };

  const stream: Stream = {
    communityId,
    userId,
    sessionId,
    send: pushEvent,
    close: () => {
      isClosed = true;
      if (session) response.end();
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
  session = await createSession(request, response, { retry: null, keepAlive: null });
  sendHeartbeat();
};

export const liveHandlers: RouteHandler[] = [
  handleHttp(communityRoutes.streamChanges, (context, _input, { request, response }) =>
    openStream(context, request, response),
  ),
];
