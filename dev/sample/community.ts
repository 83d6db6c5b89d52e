import { authRoutes } from '@hourkin/domain/api/auth';
import { communityRoutes } from '@hourkin/domain/api/communities';
import { signUpUser, type UserClient } from '../apiClient';
import { runSql } from '../database';
import { getSampleCredentials, SAMPLE_PEOPLE, type SampleName } from './people';

export interface SampleTarget {
  serverUrl: string;
  databaseUrl: string;
}

const signUpPerson = async (serverUrl: string, name: SampleName): Promise<UserClient> => {
  const { display_name, ...profile } = SAMPLE_PEOPLE[name];
  const client = await signUpUser(serverUrl, { display_name, ...getSampleCredentials(name) });
  await client.call(authRoutes.updateCurrentUser, { body: profile });
  return client;
};

export const seedCommunity = async ({ serverUrl, databaseUrl }: SampleTarget) => {
  const denise = await signUpPerson(serverUrl, 'denise');
  const community = await denise.call(communityRoutes.createCommunity, {
    body: {
      name: 'Riverside Helpers',
      description: 'Neighbours between Mill Lane and the quay, trading an hour for an hour.',
      time_zone: 'Europe/London',
      currency: 'GBP',
    },
  });

  const joinPerson = async (name: SampleName): Promise<UserClient> => {
    const client = await signUpPerson(serverUrl, name);
    await client.call(communityRoutes.joinCommunity, { body: { code: community.join_code ?? '' } });
    return client;
  };

  const members: Record<SampleName, UserClient> = {
    denise,
    priya: await joinPerson('priya'),
    walter: await joinPerson('walter'),
    tom: await joinPerson('tom'),
    ana: await joinPerson('ana'),
    lukasz: await joinPerson('lukasz'),
    mei: await joinPerson('mei'),
    samir: await joinPerson('samir'),
  };

  /** Data is created through the API. SQL only moves its timestamps into the past. */
  const backdate = (sql: string, values: unknown[]) => runSql(databaseUrl, sql, values);

  await backdate(
    `WITH community AS (UPDATE communities SET created_at = created_at - $2::interval WHERE id = $1),
      joined AS (
        UPDATE memberships SET joined_at = joined_at - $2::interval WHERE community_id = $1
        RETURNING user_id, joined_at)
    UPDATE users SET created_at = joined_at, email_confirmed_at = joined_at
    FROM joined WHERE id = user_id`,
    [community.id, '160 days'],
  );

  return { serverUrl, community, params: { id: community.id }, members, backdate };
};

export type SampleCommunity = Awaited<ReturnType<typeof seedCommunity>>;
