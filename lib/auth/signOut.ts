import { accountRoutes, type IdentityProof } from '@hourkin/domain/api/account';
import { authRoutes } from '@hourkin/domain/api/auth';
import { callRoute } from '@/lib/api/client';
import { deleteUserLocalFiles } from '@/lib/device/localFiles';
import { removeUserDrafts } from '@/lib/stores/drafts';
import { endSession, selectCommunity } from '@/lib/stores/session';
import { removeReturnPath } from './returnPath';

/** Queued posts are stored as drafts, so they are removed with them. */
const deleteLocalData = async (userId: string): Promise<void> => {
  await endSession('signedOut');
  selectCommunity(null);
  removeReturnPath();
  await Promise.all([removeUserDrafts(userId), deleteUserLocalFiles(userId)]);
};

/** Works offline too. A session that the server was not told about expires there unused. */
export const signOut = async (userId: string): Promise<void> => {
  void Promise.allSettled([callRoute(authRoutes.signOut, {})]);
  await deleteLocalData(userId);
};

export const deleteAccount = async (userId: string, proof: IdentityProof): Promise<void> => {
  await callRoute(accountRoutes.deleteAccount, { body: proof });
  await deleteLocalData(userId);
};
