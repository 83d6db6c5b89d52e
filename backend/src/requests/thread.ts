import { ApiError } from '../errors';
import type { ThreadResolver } from '../messages/service';
import { RequestEntity } from './entities';
import { getPartyIds } from './transitions';
import { requireVisible } from './visibility';

export const resolveRequestThread: ThreadResolver = async ({ db, userId }, requestId) => {
  const request = await db.findOneByOrFail(RequestEntity, { id: requestId });
  requireVisible(request, userId);

  const participantIds = getPartyIds(request);
  if (!participantIds.includes(userId)) throw new ApiError(403, 'request_thread_private');
  return { id: request.thread_id, subjectType: 'request', subjectId: requestId, participantIds };
};
