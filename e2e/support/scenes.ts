import { readdirSync } from 'node:fs';
import path from 'node:path';
import { communityRoutes } from '@hourkin/domain/api/communities';
import type { Page } from '@playwright/test';
import { signInUser, signUpUser, type UserClient } from '../../dev/apiClient';
import { getSampleCredentials, type SampleName } from '../../dev/sample/people';

interface SceneContext {
  user: UserClient;
  /** The route parameters of the user's community. */
  params: { id: string };
  serverUrl: string;
}

/**
 * One state of a screen, for screenshots and accessibility checks. Each file in e2e/scenes/
 * exports `scenes: Scene[]`.
 */
export interface Scene {
  /** Unique within its file, in kebab case. The file's name is prefixed to it. */
  name: string;
  /** 'empty-community' is the admin and only member of a new community. */
  account: SampleName | 'signed-out' | 'no-community' | 'empty-community';
  /** A function may look up or create data through the API as `user`. */
  path: string | ((context: SceneContext) => Promise<string>);
  /** Runs at phone and at desktop size. It must not change the shared sample community. */
  steps?: (page: Page) => Promise<unknown>;
}

/** A scene's `steps` that click the first button whose name contains `name`. */
export const createClickStep = (name: string) => (page: Page) =>
  page.getByRole('button', { name }).first().click();

const SCENES_DIRECTORY = new URL('../scenes/', import.meta.url);

const loadSceneFile = async (fileName: string): Promise<Scene[]> => {
  const { scenes }: { scenes: Scene[] } = await import(new URL(fileName, SCENES_DIRECTORY).href);
  return scenes.map((scene) => ({ ...scene, name: `${path.parse(fileName).name}-${scene.name}` }));
};

export const loadScenes = async (): Promise<Scene[]> => {
  const fileNames = readdirSync(SCENES_DIRECTORY).filter((fileName) => fileName.endsWith('.ts'));
  return (await Promise.all(fileNames.map(loadSceneFile))).flat();
};

const sampleUsers = new Map<string, UserClient>();

/** Reuses each sample user's session, because a sign-in hashes a password. */
const getSampleUser = async (serverUrl: string, name: SampleName): Promise<UserClient> => {
  const key = `${serverUrl} ${name}`;
  const user = sampleUsers.get(key) ?? (await signInUser(serverUrl, getSampleCredentials(name)));
  sampleUsers.set(key, user);
  return user;
};

const getSceneUser = async (
  serverUrl: string,
  account: Scene['account'],
): Promise<UserClient | undefined> => {
  switch (account) {
    case 'signed-out':
      return undefined;
    case 'no-community':
      return signUpUser(serverUrl);
    case 'empty-community': {
      const admin = await signUpUser(serverUrl);
      await admin.call(communityRoutes.createCommunity, {
        body: { name: 'Orchard Street', time_zone: 'Europe/London', currency: 'GBP' },
      });
      return admin;
    }
    default:
      return getSampleUser(serverUrl, account);
  }
};

/** Signs the scene's account in and resolves its path. The sample community must be seeded. */
export const prepareScene = async (serverUrl: string, scene: Scene) => {
  const user = await getSceneUser(serverUrl, scene.account);
  if (typeof scene.path === 'string') return { token: user?.token, scenePath: scene.path };

  const community = (await user?.call(communityRoutes.listCommunities))?.items[0];
  if (!user || !community) {
    throw new Error(`Scene ${scene.name} has no community, so its path must be a string`);
  }
  const scenePath = await scene.path({ user, params: { id: community.id }, serverUrl });
  return { token: user.token, scenePath };
};
