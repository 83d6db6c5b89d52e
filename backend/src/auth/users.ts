import type { authRoutes, User } from '@hourkin/domain/api/auth';
import type { RouteBody } from '@hourkin/domain/api/route';
import type { ServiceContext, UserContext } from '../context';
import { requireFound } from '../errors';
import { signAvatarUrl } from '../media/fileUrls';
import { UserEntity } from './entities';

export const getUser = async ({ db, settings }: ServiceContext, userId: string): Promise<User> => {
  const user = await db.findOneByOrFail(UserEntity, { id: userId });
  return {
    id: user.id,
    email: requireFound(user.email),
    email_confirmed: user.email_confirmed_at !== null,
    has_password: user.password_hash !== null,
    push_token: user.push_token,
    display_name: requireFound(user.display_name),
    avatar_url: signAvatarUrl(settings, user.avatar_key),
    bio: user.bio,
    offered_skills: user.offered_skills,
    created_at: user.created_at.toISOString(),
  };
};

export const updateUser = async (
  { db, userId }: UserContext,
  changes: RouteBody<typeof authRoutes.updateCurrentUser>,
): Promise<void> => {
  await db.save(UserEntity, { id: userId, ...changes });
};
