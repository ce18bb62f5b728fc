import type { ComponentType } from 'react';
import { AlertsScreen } from '../features/alerts/AlertsScreen';
import { JoinScreen } from '../features/auth/JoinScreen';
import { WelcomeScreen } from '../features/auth/WelcomeScreen';
import { DashboardScreen } from '../features/dashboard/DashboardScreen';
import { onDemand } from './on-demand';
import { driverTabs, officeTabs, type RouteName, type TabName } from './routes';

// Metro loads at the start whatever two parts share, so screens that share much are one part.
const office = onDemand(() => import('./parts/office').then((part) => part.default));
const records = onDemand(() => import('./parts/records').then((part) => part.default));
const company = onDemand(() => import('./parts/company').then((part) => part.default));
const driver = onDemand(() => import('./parts/driver').then((part) => part.default));

export const screens: Record<RouteName, { title: string; component: ComponentType }> = {
  Welcome: { title: 'Welcome', component: WelcomeScreen },
  Register: { title: 'Register a company', component: company('RegisterScreen') },
  Join: { title: 'Join with invite code', component: JoinScreen },
  Dashboard: { title: 'Dashboard', component: DashboardScreen },
  Board: { title: 'Board', component: office('BoardScreen') },
  Trips: { title: 'Trips', component: office('TripsScreen') },
  Map: { title: 'Map', component: office('MapScreen') },
  Manage: { title: 'Manage', component: office('ManageScreen') },
  Reports: { title: 'Reports', component: records('ReportsScreen') },
  TripForm: { title: 'Trip form', component: office('TripFormScreen') },
  Trip: { title: 'Trip', component: office('TripScreen') },
  Replay: { title: 'Replay', component: records('ReplayScreen') },
  Statement: { title: 'Statement', component: records('StatementScreen') },
  Import: { title: 'Import', component: records('ImportScreen') },
  Driver: { title: 'Driver', component: office('DriverScreen') },
  Car: { title: 'Car', component: office('CarScreen') },
  Customer: { title: 'Customer', component: office('CustomerScreen') },
  DriverForm: { title: 'Driver form', component: office('DriverFormScreen') },
  CarForm: { title: 'Car form', component: office('CarFormScreen') },
  CustomerForm: { title: 'Customer form', component: office('CustomerFormScreen') },
  Places: { title: 'Saved places', component: office('PlacesScreen') },
  PlaceForm: { title: 'Place form', component: office('PlaceFormScreen') },
  Staff: { title: 'Staff', component: office('StaffScreen') },
  Settings: { title: 'Settings', component: company('SettingsScreen') },
  CompanyForm: { title: 'Company settings', component: company('CompanyFormScreen') },
  DriverTrips: { title: 'Trips', component: driver('DriverTripsScreen') },
  Status: { title: 'Status', component: driver('StatusScreen') },
  History: { title: 'History', component: driver('HistoryScreen') },
  Profile: { title: 'Profile', component: driver('ProfileScreen') },
  DriverTrip: { title: 'Trip', component: driver('DriverTripScreen') },
  Alerts: { title: 'Alerts', component: AlertsScreen },
  Unsent: { title: 'Not sent yet', component: office('UnsentScreen') },
};

export type Audience = { tabs: readonly TabName[]; above: readonly RouteName[] };

/** Who has which screens: as tabs, and above them. */
export const audiences = {
  newcomer: { tabs: [], above: ['Welcome', 'Register', 'Join'] },
  office: {
    tabs: officeTabs,
    above: [
      'TripForm',
      'Trip',
      'Replay',
      'Statement',
      'Import',
      'Driver',
      'Car',
      'Customer',
      'DriverForm',
      'CarForm',
      'CustomerForm',
      'Places',
      'PlaceForm',
      'Staff',
      'Settings',
      'CompanyForm',
      'Alerts',
      'Unsent',
    ],
  },
  driver: { tabs: driverTabs, above: ['DriverTrip', 'Alerts'] },
} as const satisfies Record<string, Audience>;
