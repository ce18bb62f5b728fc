import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native/pure';
import { Linking } from 'react-native';
import { memorySlot, memoryStorage } from '../../../dev/phone/memory-storage';
import { App } from '../App';
import { api } from '../store/api';
import { createStore } from '../store/store';
import { APP_SCHEME, driverTabs, paths } from './routes';
import { audiences } from './screens';

jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

jest.mock('@maplibre/maplibre-react-native', () => {
  class MapView extends jest.requireActual('react').Component {
    fitBounds() {}
    easeTo() {}
    getZoom = async () => 12;
    render() {
      return this.props.children;
    }
  }
  return {
    Map: MapView,
    Camera: MapView,
    GeoJSONSource: 'Source',
    Images: 'Images',
    Layer: 'Layer',
    LogManager: { onLog() {} },
  };
});
jest.mock('@react-native-community/datetimepicker', () => 'DateTimePicker');

const { url, tokens, period, car, driverId, invited, place, done } = JSON.parse(process.env.FIRM);
const PATIENCE = { timeout: 60_000 };

/** For each screen: what it shows once its data is there, and the parameters that it is opened with. */
const expectations = {
  Welcome: [/is not part of a company/],
  Register: ['United Kingdom'],
  Join: ['ABCD2345', { code: 'ABCD2345' }],
  Dashboard: ['Test Driver A'],
  // A phone has no room for the board, and goes to the dashboard.
  Board: ['Last events'],
  Trips: ['1 Test Road', period],
  Map: [/Test Driver A/, { driverId }],
  Manage: ['Test Driver B'],
  Reports: [/Test Driver A/, period],
  TripForm: ['1 Test Road', { copyOf: done.id }],
  Trip: ['99 Test Road', { tripId: done.id }],
  Replay: [/Test Driver A/, { tripId: done.id }],
  Statement: [/Test Driver A/, { driverId, ...period }],
  Import: [/CSV/, { kind: 'drivers' }],
  Driver: [invited.inviteCode, { id: invited.id }],
  Car: ['Test Saloon', { id: car.id }],
  Customer: ['Test Customer A', { id: done.customerId }],
  DriverForm: ['Test Driver A', { id: driverId }],
  CarForm: ['TEST 1', { id: car.id }],
  CustomerForm: ['Test Customer A', { id: done.customerId }],
  Places: ['Test Depot'],
  PlaceForm: ['Test Depot', { id: place.id }],
  Staff: [/\(you\)/],
  Settings: ['Europe/London'],
  CompanyForm: ['Test Cabs'],
  DriverTrips: ['Start trip'],
  Status: ['Not Available'],
  History: ['Completed'],
  Profile: [/TEST 1/],
  DriverTrip: ['Completed', { tripId: done.id }],
  Alerts: ['Mark all read'],
  Unsent: ['Everything is sent'],
};

const nothing = async () => {};
const yes = async () => true;
const never = () => () => {};
const refuse = () => Promise.reject(new Error('The system refused.'));
let store;

async function launch(token, link = null) {
  Linking.getInitialURL.mockResolvedValue(link);
  store = createStore({
    serverUrl: url,
    mapTilerKey: null,
    token: memorySlot(token),
    lastData: memorySlot(),
    outbox: memoryStorage(),
    now: Date.now,
    newId: () => done.id,
    locale: () => ({ language: 'en-GB', country: 'GB', timeZone: 'Europe/London' }),
    socketClass: () =>
      class extends EventTarget {
        close() {}
      },
    onNetwork: never,
    playSound: nothing,
    notifications: { allowed: yes, ask: yes, show: nothing, dismissAll: nothing, onTap: never },
    gps: {
      permission: async () => 'always',
      ask: nothing,
      track: nothing,
      locate: async () => null,
      onReadings: never,
    },
    setup: { checks: {}, batteryPct: async () => 80, openSettings: nothing },
    files: { pick: refuse, download: refuse, print: refuse },
  });
  await render(<App store={store} />);
}

function linkTo(name, params = {}) {
  const rest = new URLSearchParams(params);
  const path = paths[name].replace(/:(\w+)\??/g, (_, param) => {
    rest.delete(param);
    return params[param] ?? '';
  });
  return `${APP_SCHEME}${path}?${rest}`;
}

function shown(text) {
  return waitFor(
    () =>
      expect([...screen.queryAllByText(text), ...screen.queryAllByDisplayValue(text)]).not.toHaveLength(0),
    PATIENCE,
  );
}

beforeEach(() => jest.spyOn(console, 'error').mockClear());

afterEach(async () => {
  await act(() => Promise.all(store.dispatch(api.util.getRunningQueriesThunk())));
  const failures = screen.queryAllByText('This didn’t load').length;
  await screen.unmount();
  store.dispatch(api.util.resetApiState());
  // Its timer for saving would outlive the test.
  await store.dispatch((_dispatch, _getState, { lastData }) => lastData.clear());
  expect(failures).toBe(0);
  expect(console.error).not.toHaveBeenCalled();
});

test('someone with no session is asked to sign in', async () => {
  await launch(null);
  await shown('Send code');
});

describe.each(Object.entries(audiences))('%s', (audience, { tabs, above }) => {
  test.each([...tabs, ...above])('%s opens from its link and shows its data', async (name) => {
    const [text, params] = expectations[name];
    await launch(tokens[audience], linkTo(name, params));
    if (driverTabs.includes(name))
      await fireEvent.press(await screen.findByRole('button', { name: /Continue|Allow location/ }, PATIENCE));
    await shown(text);
  });
});

test.each([
  ['Import', 'Choose a file', /file couldn’t be opened/],
  ['Statement', 'Print', /couldn’t be printed/],
  ['Statement', 'Export', /file couldn’t be saved/],
])('%s says so when the phone fails at “%s”', async (name, button, message) => {
  const [text, params] = expectations[name];
  await launch(tokens.office, linkTo(name, params));
  await shown(text);
  await fireEvent.press(await screen.findByRole('button', { name: button }, PATIENCE));
  await shown(message);
});
