import type { TripState } from '@cab/core/trips/schema';

type Period = { from?: string; to?: string };
type None = Record<never, never>;

export type ManageList = 'drivers' | 'cars' | 'customers';

/** Every screen and its parameters. They are all text, because they live in the URL. */
export type Routes = {
  Welcome: None;
  Register: None;
  Join: { code?: string };

  Dashboard: None;
  Board: { tripId?: string; driverId?: string; view?: string };
  Trips: Period & {
    state?: TripState;
    driverId?: string;
    customerId?: string;
    payerId?: string;
    seriesId?: string;
    fare?: 'none';
    q?: string;
    by?: string;
    view?: string;
    tripId?: string;
  };
  Map: { driverId?: string };
  Manage: { list?: ManageList | 'more'; id?: string };
  Reports: Period & { view?: string };
  TripForm: {
    tripId?: string;
    copyOf?: string;
    returnOf?: string;
    rebookOf?: string;
    unsentId?: string;
    customerId?: string;
    driverId?: string;
  };
  Trip: { tripId: string };
  Replay: { tripId?: string; driverId?: string; date?: string };
  Statement: Period & { driverId?: string; customerId?: string };
  Import: { kind?: ManageList | 'trips' };
  Driver: { id: string };
  Car: { id: string };
  Customer: { id: string };
  DriverForm: { id?: string; unsentId?: string };
  CarForm: { id?: string; unsentId?: string };
  CustomerForm: { id?: string; unsentId?: string };
  Places: None;
  PlaceForm: { id?: string; unsentId?: string };
  Staff: None;
  Settings: None;
  CompanyForm: None;

  DriverTrips: None;
  Status: None;
  History: { q?: string; tripId?: string };
  Profile: None;
  DriverTrip: { tripId: string };

  Alerts: None;
  Unsent: None;
};

export type RouteName = keyof Routes;

/** A fixed path wins over one with a parameter, so `trips/form` is never a trip's id. */
export const paths: Record<RouteName, string> = {
  Welcome: 'welcome',
  Register: 'register',
  Join: 'join/:code?',
  Dashboard: 'dashboard',
  Board: 'board',
  Trips: 'trips',
  Map: 'map',
  Manage: 'manage/:list?',
  Reports: 'reports',
  TripForm: 'trips/form',
  Trip: 'trips/:tripId',
  Replay: 'replay',
  Statement: 'statement',
  Import: 'import/:kind?',
  Driver: 'drivers/:id',
  Car: 'cars/:id',
  Customer: 'customers/:id',
  DriverForm: 'drivers/form',
  CarForm: 'cars/form',
  CustomerForm: 'customers/form',
  Places: 'places',
  PlaceForm: 'places/form',
  Staff: 'staff',
  Settings: 'settings',
  CompanyForm: 'settings/company',
  DriverTrips: 'trips',
  Status: 'status',
  History: 'history',
  Profile: 'profile',
  DriverTrip: 'trips/:tripId',
  Alerts: 'alerts',
  Unsent: 'unsent',
};

export const officeTabs = ['Dashboard', 'Board', 'Trips', 'Map', 'Manage', 'Reports'] as const;
export const driverTabs = ['DriverTrips', 'Status', 'History', 'Profile'] as const;
export type TabName = (typeof officeTabs | typeof driverTabs)[number];

const tabs = new Set<string>([...officeTabs, ...driverTabs]);

export function isTab(name: string): name is TabName {
  return tabs.has(name);
}

/** On a desk a form slides over the screen that it came from, which stays in sight. */
export function isForm(name: string): boolean {
  return name.endsWith('Form');
}

export const APP_SCHEME = 'cabfleet://';
