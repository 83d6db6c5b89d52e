import { listAdminIds } from '../communities/queries';
import type { CommunityScope } from '../context';
import { publishChange } from '../live/messages';

/** Announces a change to the reports or the attention list, to admins only. */
export const publishAttentionChange = async (scope: CommunityScope, id: string): Promise<void> =>
  publishChange(scope, 'report', id, await listAdminIds(scope));
