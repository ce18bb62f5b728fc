import { BoardScreen } from '../../features/board/BoardScreen';
import { CarFormScreen } from '../../features/manage/CarFormScreen';
import { CarScreen } from '../../features/manage/CarScreen';
import { CustomerFormScreen } from '../../features/manage/CustomerFormScreen';
import { CustomerScreen } from '../../features/manage/CustomerScreen';
import { DriverFormScreen } from '../../features/manage/DriverFormScreen';
import { DriverScreen } from '../../features/manage/DriverScreen';
import { ManageScreen } from '../../features/manage/ManageScreen';
import { MapScreen } from '../../features/map/MapScreen';
import { PlaceFormScreen } from '../../features/places/PlaceFormScreen';
import { PlacesScreen } from '../../features/places/PlacesScreen';
import { StaffScreen } from '../../features/staff/StaffScreen';
import { TripFormScreen } from '../../features/trips/TripFormScreen';
import { TripScreen } from '../../features/trips/TripScreen';
import { TripsScreen } from '../../features/trips/TripsScreen';
import { UnsentScreen } from '../../features/unsent/UnsentScreen';

export default {
  BoardScreen,
  TripsScreen,
  MapScreen,
  ManageScreen,
  TripFormScreen,
  TripScreen,
  DriverScreen,
  CarScreen,
  CustomerScreen,
  DriverFormScreen,
  CarFormScreen,
  CustomerFormScreen,
  PlacesScreen,
  PlaceFormScreen,
  StaffScreen,
  UnsentScreen,
};
