import './support/nativeBehavior';
import { format } from 'node:util';
import { communityRoutes } from '@hourkin/domain/api/communities';
import { requestRoutes } from '@hourkin/domain/api/requests';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, cleanup, configure, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { getMockContext, renderRouter } from 'expo-router/testing-library';
import { DeviceEventEmitter, Platform } from 'react-native';
import '@/components/accountScreens';
import { QueryFallback } from '@/components/navigation/QueryFallback';
import { ErrorScreen } from '@/components/ui/ErrorScreen';
import { Skeleton } from '@/components/ui/Skeleton';
import { createTestCommunity, signInUser } from '@/dev/apiClient';
import { createOpenRequest } from '@/dev/exchanges';
import { getSampleCredentials, SAMPLE_PEOPLE } from '@/dev/sample/people';
import { writeToken } from '@/lib/device/token';
import { endSession, useSessionStore } from '@/lib/stores/session';
import { installNodeNetwork } from './support/nodeNetwork';
import { listRoutePatterns, ROUTE_CASES } from './support/routeCases';
import { startSampleServer } from './support/sampleServer';

const STARTUP_TIMEOUT_MS = 300_000;
const DYNAMIC_SEGMENT = /\[\w+\]/;

configure({ asyncUtilTimeout: 30_000 });

const users = {};
let server;
let traffic;
let community;
let consoleMessages;

/** Undoes renderRouter's fake timers before the app mounts, because the server runs in real time. */
const RealTimers = ({ children }) => {
  jest.useRealTimers();
  return children;
};

const openApp = async (initialUrl, user) => {
  if (user) await writeToken(user.token);
  renderRouter('app', { initialUrl, wrapper: RealTimers });
  // The server's responses arrive outside act().
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
};

const waitUntilLoaded = () =>
  waitFor(() => {
    expect(traffic.pendingCount).toBe(0);
    expect(screen.queryAllByRole('heading')).not.toHaveLength(0);
    expect(screen.UNSAFE_queryAllByType(Skeleton).length).toBe(0);
  });

/** Browsers accept a string directly inside a View, and phones do not. */
const listStringsOutsideText = (node) => {
  if (typeof node === 'string') return [node];
  return node.type === 'Text' ? [] : (node.children ?? []).flatMap(listStringsOutsideText);
};

const pressButton = async (name) =>
  fireEvent.press((await screen.findAllByRole('button', { name })).at(-1));

beforeAll(async () => {
  // With an empty cache, transpiling the routes takes longer than one test may.
  const loadRoute = getMockContext('app');
  for (const filePath of loadRoute.keys()) loadRoute(filePath);

  server = await startSampleServer();
  traffic = installNodeNetwork(server.url);
  for (const name of Object.keys(SAMPLE_PEOPLE)) {
    users[name] = await signInUser(server.url, getSampleCredentials(name));
  }
  [community] = (await users.denise.call(communityRoutes.listCommunities)).items;
}, STARTUP_TIMEOUT_MS);

afterAll(() => server?.stop());

beforeEach(() => {
  traffic.failedRequests = [];
  consoleMessages = [];
  for (const level of ['error', 'warn']) {
    jest.spyOn(console, level).mockImplementation((...values) => {
      consoleMessages.push(format(...values));
    });
  }
});

afterEach(async () => {
  cleanup();
  // Recorded calls would keep every rendered tree in memory.
  jest.clearAllMocks();
  await endSession();
  await AsyncStorage.clear();
  useSessionStore.setState(useSessionStore.getInitialState());

  expect(consoleMessages).toEqual([]);
  expect(traffic.failedRequests).toEqual([]);
});

it('has no case for a route that does not exist', () => {
  expect(listRoutePatterns()).toEqual(expect.arrayContaining(Object.keys(ROUTE_CASES)));
});

it.each(listRoutePatterns())('renders %s', async (pattern) => {
  const routeCase = ROUTE_CASES[pattern] ?? {};
  const { account = 'denise', href = pattern, getParam, redirectPath, text = /\S/ } = routeCase;
  const user = users[account];
  const url = getParam ? href.replace(DYNAMIC_SEGMENT, await getParam(user, community)) : href;
  if (DYNAMIC_SEGMENT.test(url)) throw new Error(`ROUTE_CASES has no getParam for ${pattern}`);

  await openApp(url, user);
  await waitUntilLoaded();

  expect(screen.UNSAFE_queryAllByType(ErrorScreen).length).toBe(0);
  // The other tabs mount and load after the first.
  await waitFor(() => expect(screen.UNSAFE_queryAllByType(QueryFallback).length).toBe(0));
  expect(screen).toHavePathname(redirectPath ?? url);
  await waitFor(() => screen.queryByDisplayValue(text) ?? screen.getAllByText(text));
  expect([screen.toJSON()].flat().flatMap(listStringsOutsideText)).toEqual([]);
});

it('credits a volunteer who accepts, completes and reviews a request', async () => {
  const { params, walter, priya } = await createTestCommunity(server.url);
  const { id } = await createOpenRequest({ communityId: params.id, requester: walter });
  await openApp(`/requests/${id}`, priya);

  await pressButton('Accept');
  await pressButton('Mark complete');
  fireEvent.changeText(await screen.findByLabelText('Actual hours'), '2,5');
  await pressButton('Log hours');
  fireEvent.press(await screen.findByRole('radio', { name: '5 stars' }));
  await pressButton('Send review');
  await screen.findByText(/Waiting for Walter/);
  await walter.call(requestRoutes.reviewRequest, {
    params: { id },
    body: { stars: 5, confirmed_minutes: 150 },
  });

  expect(await screen.findByLabelText(/balance.*\+2\.50/i)).toBeOnTheScreen();
});

if (Platform.OS === 'android') {
  describe("Android's back button", () => {
    const pressBack = () => act(() => DeviceEventEmitter.emit('hardwareBackPress'));

    it('opens the parent of a screen that a link opened', async () => {
      await openApp('/settings/email', users.denise);
      await waitUntilLoaded();
      pressBack();
      expect(screen).toHavePathname('/settings');
    });

    it('returns to the previous step of a new event', async () => {
      await openApp('/events/new', users.denise);
      fireEvent.changeText(await screen.findByLabelText('Title'), 'Quiz night');
      await pressButton('Next');
      await screen.findByText(/Step 2/);
      pressBack();
      expect(screen.getByLabelText('Title')).toHaveDisplayValue('Quiz night');
    });
  });
}
