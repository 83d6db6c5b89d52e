import { eventRoutes } from '@hourkin/domain/api/events';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, render, screen } from '@testing-library/react-native';
import * as Calendar from 'expo-calendar/legacy';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import { pressButton } from '@/components/__tests__/support';
import { STORAGE_KEYS } from '@/constants/storageKeys';
import { ToastProvider } from '@/contexts/ToastContext';
import { useCalendarStore } from '@/lib/stores/calendar';
import { AddToCalendarButton } from '../AddToCalendarButton';

const mockDeviceEvents = new Map();
const mockFiles = new Map();

jest.mock('expo-calendar/legacy', () => {
  let lastEventId = 0;
  return {
    EntityTypes: { EVENT: 'event' },
    requestCalendarPermissionsAsync: jest.fn(),
    getCalendarsAsync: jest.fn(),
    getDefaultCalendarAsync: jest.fn(),
    createEventAsync: jest.fn(async (calendarId, details) => {
      const id = String((lastEventId += 1));
      mockDeviceEvents.set(id, { ...details, id, calendarId });
      return id;
    }),
    getEventAsync: async (id) =>
      mockDeviceEvents.get(id) ?? Promise.reject({ code: 'E_EVENT_NOT_FOUND' }),
    updateEventAsync: async (id, details) => Object.assign(mockDeviceEvents.get(id), details),
    deleteEventAsync: async (id) => mockDeviceEvents.delete(id),
  };
});

jest.mock('expo-file-system', () => ({
  Paths: { cache: 'file:///cache' },
  File: jest.fn((directory, name) => {
    const uri = `${directory}/${name}`;
    return { uri, create: jest.fn(), write: (bytes) => mockFiles.set(uri, bytes) };
  }),
}));

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const ICS_TEXT = 'BEGIN:VCALENDAR\r\nEND:VCALENDAR\r\n';
const ICS_URI = 'file:///cache/Spring planting day.ics';
const READ_ONLY_CALENDAR = { id: 'holidays', allowsModifications: false, isVisible: true };
const WRITABLE_CALENDAR = { id: 'work', allowsModifications: true, isVisible: true };
const DEFAULT_CALENDAR = {
  ...WRITABLE_CALENDAR,
  id: 'home',
  isPrimary: Platform.OS === 'android',
};
const ENTRY = {
  id: 'event-1',
  title: 'Spring planting day',
  description: 'Bring gloves.',
  location: 'Mill Lane',
  start: '2099-03-13T10:00:00.000Z',
  end: '2099-03-13T13:00:00.000Z',
  isCancelled: false,
};

const setDeviceCalendars = (calendars, defaultCalendar) => {
  Calendar.getCalendarsAsync.mockResolvedValue(calendars);
  Calendar.getDefaultCalendarAsync.mockImplementation(async () => {
    if (Platform.OS === 'android') throw new Error('getDefaultCalendarAsync is iOS only');
    return defaultCalendar;
  });
};

const renderButton = (overrides) =>
  render(
    <AddToCalendarButton entry={{ ...ENTRY, ...overrides }} icsRoute={eventRoutes.getEventIcs} />,
    { wrapper: ToastProvider },
  );

const addEntry = async () => {
  const { unmount } = renderButton();
  await pressButton('Add to calendar');
  unmount();
};

const listDeviceEvents = () => [...mockDeviceEvents.values()];

const expectIcsShared = () => {
  expect(shareAsync).toHaveBeenCalledWith(
    ICS_URI,
    expect.objectContaining({ mimeType: 'text/calendar' }),
  );
  expect(Buffer.from(mockFiles.get(ICS_URI)).toString()).toBe(ICS_TEXT);
};

beforeEach(() => {
  jest.clearAllMocks();
  mockDeviceEvents.clear();
  mockFiles.clear();
  useCalendarStore.setState({ records: {} });
  Calendar.requestCalendarPermissionsAsync.mockResolvedValue({ granted: true });
  setDeviceCalendars([READ_ONLY_CALENDAR, WRITABLE_CALENDAR, DEFAULT_CALENDAR], DEFAULT_CALENDAR);
  global.fetch = jest.fn(async () => ({
    ok: true,
    arrayBuffer: async () => Buffer.from(ICS_TEXT),
  }));
});

it('acceptance check 10: denied permission shows the note and shares the .ics file', async () => {
  Calendar.requestCalendarPermissionsAsync.mockResolvedValue({ granted: false });
  renderButton();

  await pressButton('Add to calendar');

  expect(screen.getByText(/Calendar access is off/)).toBeOnTheScreen();
  expectIcsShared();
  expect(listDeviceEvents()).toEqual([]);
});

it('saves to the default calendar when permission is granted', async () => {
  await addEntry();

  expect(listDeviceEvents()).toMatchObject([
    {
      calendarId: DEFAULT_CALENDAR.id,
      title: ENTRY.title,
      location: ENTRY.location,
      startDate: new Date(ENTRY.start),
      endDate: new Date(ENTRY.end),
    },
  ]);
  expect(shareAsync).not.toHaveBeenCalled();
});

it('saves to the writable calendar when the other is read-only', async () => {
  setDeviceCalendars([READ_ONLY_CALENDAR, WRITABLE_CALENDAR], READ_ONLY_CALENDAR);
  await addEntry();
  expect(listDeviceEvents()).toMatchObject([{ calendarId: WRITABLE_CALENDAR.id }]);
});

it('shares the .ics file when no calendar is writable', async () => {
  setDeviceCalendars([READ_ONLY_CALENDAR], READ_ONLY_CALENDAR);
  renderButton();

  await pressButton('Add to calendar');

  expect(screen.getByText(/no calendar that Hourkin can add to/)).toBeOnTheScreen();
  expectIcsShared();
});

it('shares the .ics file when the calendar rejects the event', async () => {
  Calendar.createEventAsync.mockRejectedValueOnce(new Error('The event could not be saved'));
  renderButton();

  await pressButton('Add to calendar');

  expect(screen.getByText(/Your calendar did not accept this/)).toBeOnTheScreen();
  expectIcsShared();
});

describe('an entry that was added', () => {
  beforeEach(addEntry);

  it('is not added twice', async () => {
    renderButton();
    await pressButton('In your calendar');
    expect(listDeviceEvents()).toHaveLength(1);
  });

  it('is remembered after a restart', async () => {
    const storedState = await AsyncStorage.getItem(STORAGE_KEYS.calendar);
    useCalendarStore.setState({ records: {} });
    await AsyncStorage.setItem(STORAGE_KEYS.calendar, storedState);
    renderButton();

    await act(async () => useCalendarStore.persist.rehydrate());

    expect(screen.getByRole('button', { name: 'In your calendar' })).toBeOnTheScreen();
  });

  it('is updated in place after it changed', async () => {
    renderButton({ title: 'Planting day', location: 'The quay' });

    await pressButton('Update calendar');

    expect(listDeviceEvents()).toMatchObject([{ title: 'Planting day', location: 'The quay' }]);
    expect(screen.getByRole('button', { name: 'In your calendar' })).toBeOnTheScreen();
  });

  it('is added again after the user deleted it from the calendar', async () => {
    mockDeviceEvents.clear();
    renderButton();
    await pressButton('In your calendar');
    expect(listDeviceEvents()).toHaveLength(1);
  });

  it('can be removed after it was cancelled', async () => {
    renderButton({ isCancelled: true });
    await pressButton('Remove from calendar');
    expect(listDeviceEvents()).toEqual([]);
  });
});
