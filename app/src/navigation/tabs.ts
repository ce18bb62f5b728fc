import BookUser from 'lucide-react-native/icons/book-user';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import CircleUser from 'lucide-react-native/icons/circle-user';
import Columns from 'lucide-react-native/icons/columns-3';
import Gauge from 'lucide-react-native/icons/gauge';
import MapIcon from 'lucide-react-native/icons/map';
import Radio from 'lucide-react-native/icons/radio';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import Ticket from 'lucide-react-native/icons/ticket';
import type { Glyph } from '../ui/Icon';
import type { TabName } from './routes';

export const tabLooks: Record<TabName, { label: string; icon: Glyph }> = {
  Dashboard: { label: 'Dashboard', icon: Gauge },
  Board: { label: 'Board', icon: Columns },
  Trips: { label: 'Trips', icon: Ticket },
  Map: { label: 'Map', icon: MapIcon },
  Manage: { label: 'Manage', icon: BookUser },
  Reports: { label: 'Reports', icon: ChartColumn },
  DriverTrips: { label: 'Trips', icon: Ticket },
  Status: { label: 'Status', icon: Radio },
  History: { label: 'History', icon: ScrollText },
  Profile: { label: 'Profile', icon: CircleUser },
};
