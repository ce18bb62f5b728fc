import { CarFormScreen } from '../../features/manage/CarFormScreen';
import { CarScreen } from '../../features/manage/CarScreen';
import { CustomerFormScreen } from '../../features/manage/CustomerFormScreen';
import { CustomerScreen } from '../../features/manage/CustomerScreen';
import { DriverFormScreen } from '../../features/manage/DriverFormScreen';
import { DriverScreen } from '../../features/manage/DriverScreen';
import { ManageScreen } from '../../features/manage/ManageScreen';
import { PlaceFormScreen } from '../../features/places/PlaceFormScreen';
import { PlacesScreen } from '../../features/places/PlacesScreen';
import { StaffScreen } from '../../features/staff/StaffScreen';

export default {
  ManageScreen,
  DriverScreen,
  CarScreen,
  CustomerScreen,
  DriverFormScreen,
  CarFormScreen,
  CustomerFormScreen,
  PlacesScreen,
  PlaceFormScreen,
  StaffScreen,
};
