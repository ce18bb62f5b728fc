import { ImportScreen } from '../../features/imports/ImportScreen';
import { ReplayScreen } from '../../features/replay/ReplayScreen';
import { ReportsScreen } from '../../features/reports/ReportsScreen';
import { StatementScreen } from '../../features/reports/StatementScreen';

export default {
  ReportsScreen,
  StatementScreen,
  ImportScreen,
  ReplayScreen,
};
