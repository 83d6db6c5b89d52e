import type { Session } from '@hourkin/domain/api/account';
import type { Page, PageQuery } from '@hourkin/domain/api/common';
import { SESSION_IDLE_TIMEOUT_DAYS } from '../auth/sessions';
import type { UserContext } from '../context';
import { loadPage, mapPage } from '../db/pagination';
import { defineQuery } from '../db/query';
import { describeDevice } from './deviceNames';

type SessionViewRow = Pick<Session, 'id' | 'created_at' | 'last_used_at'> & { user_agent: string };

const selectSessionPage = defineQuery<SessionViewRow>(`
  SELECT id, user_agent, created_at, last_used_at FROM sessions
  WHERE user_id = $1 AND (created_at, id) < ($2, $3)
    AND last_used_at > now() - interval '${SESSION_IDLE_TIMEOUT_DAYS} days'
  ORDER BY created_at DESC, id DESC LIMIT $4`);

export const listSessions = async (
  { db, userId, sessionId, language }: UserContext,
  query: PageQuery,
): Promise<Page<Session>> => {
  const page = await loadPage(query, {
    order: 'timeDescending',
    selectRows: (bounds) => selectSessionPage(db, [userId, ...bounds]),
    getSortValue: (row) => row.created_at,
  });
  return mapPage(page, ({ user_agent, ...session }) => ({
    ...session,
    ...describeDevice(user_agent, language),
    is_current: session.id === sessionId,
  }));
};
