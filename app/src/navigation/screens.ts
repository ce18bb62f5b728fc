import type { ComponentType } from 'react';
import { AlertsScreen } from '../features/alerts/AlertsScreen';
import { JoinScreen } from '../features/auth/JoinScreen';
import { WelcomeScreen } from '../features/auth/WelcomeScreen';
import { DashboardScreen } from '../features/dashboard/DashboardScreen';
import { onDemand } from './on-demand';
import { driverTabs, officeTabs, type RouteName, type TabName } from './routes';

// Metro loads at the start whatever two parts share, so screens that share much are one part.
const dispatch = onDemand(() => import('./parts/dispatch').then((part) => part.default));
const manage = onDemand(() => import('./parts/manage').then((part) => part.default));
const records = onDemand(() => import('./parts/records').then((part) => part.default));
const company = onDemand(() => import('./parts/company').then((part) => part.default));
const driver = onDemand(() => import('./parts/driver').then((part) => part.default));

export const screens: Record<RouteName, { title: string; component: ComponentType }> = {
  Welcome: { title: 'Welcome', component: WelcomeScreen },
  Register: { title: 'Register a company', component: company('RegisterScreen') },
  Join: { title: 'Join with invite code', component: JoinScreen },
  Dashboard: { title: 'Dashboard', component: DashboardScreen },
  Board: { title: 'Board', component: dispatch('BoardScreen') },
  Trips: { title: 'Trips', component: dispatch('TripsScreen') },
  Map: { title: 'Map', component: dispatch('MapScreen') },
  Manage: { title: 'Manage', component: manage('ManageScreen') },
  Reports: { title: 'Reports', component: records('ReportsScreen') },
  TripForm: { title: 'Trip form', component: dispatch('TripFormScreen') },
  Trip: { title: 'Trip', component: dispatch('TripScreen') },
  Replay: { title: 'Replay', component: records('ReplayScreen') },
  Statement: { title: 'Statement', component: records('StatementScreen') },
  Import: { title: 'Import', component: records('ImportScreen') },
  Driver: { title: 'Driver', component: manage('DriverScreen') },
  Car: { title: 'Car', component: manage('CarScreen') },
  Customer: { title: 'Customer', component: manage('CustomerScreen') },
  DriverForm: { title: 'Driver form', component: manage('DriverFormScreen') },
  CarForm: { title: 'Car form', component: manage('CarFormScreen') },
  CustomerForm: { title: 'Customer form', component: manage('CustomerFormScreen') },
  Places: { title: 'Saved places', component: manage('PlacesScreen') },
  PlaceForm: { title: 'Place form', component: manage('PlaceFormScreen') },
  Staff: { title: 'Staff', component: manage('StaffScreen') },
  Settings: { title: 'Settings', component: company('SettingsScreen') },
  CompanyForm: { title: 'Company settings', component: company('CompanyFormScreen') },
  DriverTrips: { title: 'Trips', component: driver('DriverTripsScreen') },
  Status: { title: 'Status', component: driver('StatusScreen') },
  History: { title: 'History', component: driver('HistoryScreen') },
  Profile: { title: 'Profile', component: driver('ProfileScreen') },
  DriverTrip: { title: 'Trip', component: driver('DriverTripScreen') },
  Alerts: { title: 'Alerts', component: AlertsScreen },
  Unsent: { title: 'Not sent yet', component: dispatch('UnsentScreen') },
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
