import { DriverTripScreen } from '../../features/driver/DriverTripScreen';
import { DriverTripsScreen } from '../../features/driver/DriverTripsScreen';
import { HistoryScreen } from '../../features/driver/HistoryScreen';
import { ProfileScreen } from '../../features/driver/ProfileScreen';
import { StatusScreen } from '../../features/driver/StatusScreen';

export default {
  DriverTripsScreen,
  StatusScreen,
  HistoryScreen,
  ProfileScreen,
  DriverTripScreen,
};
