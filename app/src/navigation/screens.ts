import type { ComponentType } from 'react';
import { AlertsScreen } from '../features/alerts/AlertsScreen';
import { JoinScreen } from '../features/auth/JoinScreen';
import { RegisterScreen } from '../features/auth/RegisterScreen';
import { WelcomeScreen } from '../features/auth/WelcomeScreen';
import { BoardScreen } from '../features/board/BoardScreen';
import { DashboardScreen } from '../features/dashboard/DashboardScreen';
import { DriverTripScreen } from '../features/driver/DriverTripScreen';
import { DriverTripsScreen } from '../features/driver/DriverTripsScreen';
import { HistoryScreen } from '../features/driver/HistoryScreen';
import { ProfileScreen } from '../features/driver/ProfileScreen';
import { StatusScreen } from '../features/driver/StatusScreen';
import { ImportScreen } from '../features/imports/ImportScreen';
import { CarFormScreen } from '../features/manage/CarFormScreen';
import { CarScreen } from '../features/manage/CarScreen';
import { CustomerFormScreen } from '../features/manage/CustomerFormScreen';
import { CustomerScreen } from '../features/manage/CustomerScreen';
import { DriverFormScreen } from '../features/manage/DriverFormScreen';
import { DriverScreen } from '../features/manage/DriverScreen';
import { ManageScreen } from '../features/manage/ManageScreen';
import { MapScreen } from '../features/map/MapScreen';
import { PlaceFormScreen } from '../features/places/PlaceFormScreen';
import { PlacesScreen } from '../features/places/PlacesScreen';
import { ReplayScreen } from '../features/replay/ReplayScreen';
import { ReportsScreen } from '../features/reports/ReportsScreen';
import { StatementScreen } from '../features/reports/StatementScreen';
import { CompanyFormScreen } from '../features/settings/CompanyFormScreen';
import { SettingsScreen } from '../features/settings/SettingsScreen';
import { StaffScreen } from '../features/staff/StaffScreen';
import { TripFormScreen } from '../features/trips/TripFormScreen';
import { TripScreen } from '../features/trips/TripScreen';
import { TripsScreen } from '../features/trips/TripsScreen';
import { UnsentScreen } from '../features/unsent/UnsentScreen';
import { driverTabs, officeTabs, type RouteName, type TabName } from './routes';

export const screens: Record<RouteName, { title: string; component: ComponentType }> = {
  Welcome: { title: 'Welcome', component: WelcomeScreen },
  Register: { title: 'Register a company', component: RegisterScreen },
  Join: { title: 'Join with invite code', component: JoinScreen },
  Dashboard: { title: 'Dashboard', component: DashboardScreen },
  Board: { title: 'Board', component: BoardScreen },
  Trips: { title: 'Trips', component: TripsScreen },
  Map: { title: 'Map', component: MapScreen },
  Manage: { title: 'Manage', component: ManageScreen },
  Reports: { title: 'Reports', component: ReportsScreen },
  TripForm: { title: 'Trip form', component: TripFormScreen },
  Trip: { title: 'Trip', component: TripScreen },
  Replay: { title: 'Replay', component: ReplayScreen },
  Statement: { title: 'Statement', component: StatementScreen },
  Import: { title: 'Import', component: ImportScreen },
  Driver: { title: 'Driver', component: DriverScreen },
  Car: { title: 'Car', component: CarScreen },
  Customer: { title: 'Customer', component: CustomerScreen },
  DriverForm: { title: 'Driver form', component: DriverFormScreen },
  CarForm: { title: 'Car form', component: CarFormScreen },
  CustomerForm: { title: 'Customer form', component: CustomerFormScreen },
  Places: { title: 'Saved places', component: PlacesScreen },
  PlaceForm: { title: 'Place form', component: PlaceFormScreen },
  Staff: { title: 'Staff', component: StaffScreen },
  Settings: { title: 'Settings', component: SettingsScreen },
  CompanyForm: { title: 'Company settings', component: CompanyFormScreen },
  DriverTrips: { title: 'Trips', component: DriverTripsScreen },
  Status: { title: 'Status', component: StatusScreen },
  History: { title: 'History', component: HistoryScreen },
  Profile: { title: 'Profile', component: ProfileScreen },
  DriverTrip: { title: 'Trip', component: DriverTripScreen },
  Alerts: { title: 'Alerts', component: AlertsScreen },
  Unsent: { title: 'Not sent yet', component: UnsentScreen },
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
