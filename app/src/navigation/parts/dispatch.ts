import { BoardScreen } from '../../features/board/BoardScreen';
import { MapScreen } from '../../features/map/MapScreen';
import { TripFormScreen } from '../../features/trips/TripFormScreen';
import { TripScreen } from '../../features/trips/TripScreen';
import { TripsScreen } from '../../features/trips/TripsScreen';
import { UnsentScreen } from '../../features/unsent/UnsentScreen';

export default {
  BoardScreen,
  TripsScreen,
  MapScreen,
  TripFormScreen,
  TripScreen,
  UnsentScreen,
};
