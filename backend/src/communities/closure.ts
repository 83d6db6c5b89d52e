import type { CommunityScope } from '../context';
import { deleteUpload } from '../media/deletion';
import { CommunityEntity } from './entities';
import { generateUnusedJoinCode } from './joinCodes';
import { getCommunityRow } from './queries';

/** For a community that loses its last member. Nobody learns the new code, so nobody can join. */
export const closeCommunity = async (scope: CommunityScope): Promise<void> => {
  const { db } = scope;
  const { id, logo_key } = await getCommunityRow(scope);
  const join_code = await generateUnusedJoinCode(db);
  await db.update(CommunityEntity, { id }, { join_code, description: '', logo_key: null });
  if (logo_key) await deleteUpload(db, logo_key);
};
