import { getDashboard, type Dashboard } from '@cab/core/dashboard/schema';
import { driverStatus } from '@cab/core/fleet/drivers';
import { MINUTE } from '@cab/core/time/calendar';
import { tripState } from '@cab/core/trips/schema';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useGo } from '../../navigation/go';
import { useCompany, useFormat } from '../../store/member';
import { useRead } from '../../store/read';
import { Button, IconButton } from '../../ui/Button';
import { Stack } from '../../ui/layout';
import { Screen } from '../../ui/Screen';
import { driverStamps, tripStamps } from '../../ui/Stamp';
import { Loaded } from '../../ui/states';
import { makeStyles, useTheme } from '../../ui/theme';
import { AttentionList } from '../attention/AttentionList';
import { FirstSteps } from './FirstSteps';
import { LastEvents } from './LastEvents';
import { NextPickups } from './NextPickups';
import { Tally } from './Tally';

export function DashboardScreen(): ReactNode {
  const styles = useStyles();
  const { desk } = useTheme();
  const go = useGo();
  const company = useCompany();
  const format = useFormat();
  // Midnight changes "today" with no message from the server.
  const read = useRead(getDashboard, {}, { pollMs: MINUTE });
  const { data } = read;
  const NewTrip = desk ? Button : IconButton;
  const events = data && <LastEvents events={data.events} />;

  return (
    <Screen
      title="Dashboard"
      subtitle={desk ? format.date(format.today()) : company.name}
      width="full"
      actions={<NewTrip label="New trip" icon={Plus} onPress={() => go.to('TripForm')} />}
    >
      <Stack gap={20} style={styles.columns}>
        <Stack gap={20} style={styles.main}>
          {data && <FirstSteps {...data} />}
          {!desk && <AttentionList />}
          <Loaded read={read}>{(dashboard) => <Counts {...dashboard} />}</Loaded>
          {desk && <AttentionList />}
          {data && <NextPickups />}
        </Stack>
        <Stack style={styles.side}>{events}</Stack>
      </Stack>
    </Screen>
  );
}

function Counts({ today, drivers, trips }: Dashboard): ReactNode {
  const go = useGo();
  return (
    <>
      <Tally
        title="Drivers"
        counts={driverStatus.options.map((status) => ({
          ...driverStamps[status],
          count: drivers[status],
          onPress: () => (status === 'not_available' ? go.to('Manage', { list: 'drivers' }) : go.to('Map')),
        }))}
      />
      <Tally
        title="Today’s trips"
        counts={tripState.options.map((state) => ({
          ...tripStamps[state],
          count: trips[state],
          onPress: () => go.to('Trips', { state, from: today, to: today }),
        }))}
      />
    </>
  );
}

const useStyles = makeStyles(({ desk }) => ({
  columns: desk ? { flexDirection: 'row', maxWidth: 1500 } : {},
  main: desk ? { flex: 5 } : {},
  side: desk ? { flex: 3 } : {},
}));
