import { drivers, type Driver } from '@cab/core/fleet/drivers';
import FileText from 'lucide-react-native/icons/file-text';
import MapPin from 'lucide-react-native/icons/map-pin';
import Moon from 'lucide-react-native/icons/moon';
import Route from 'lucide-react-native/icons/route';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Ticket from 'lucide-react-native/icons/ticket';
import type { ReactNode } from 'react';
import { useGo, useParams } from '../../navigation/go';
import { useLiveDriver } from '../../store/fleet';
import { useFormat } from '../../store/member';
import { useRead } from '../../store/read';
import { Fact } from '../../ui/Fact';
import { ListRow } from '../../ui/ListRow';
import { PhoneLink } from '../../ui/PhoneLink';
import { Slip } from '../../ui/Slip';
import { driverStamps, Stamp } from '../../ui/Stamp';
import { useDriverActions } from './driver-actions';
import { Invite } from './Invite';
import { RecordPage, type PageProps } from './RecordPage';

export function DriverScreen(): ReactNode {
  return <DriverPage {...useParams<'Driver'>()[0]} />;
}

export function DriverPage(props: PageProps): ReactNode {
  const { id: driverId } = props;
  const go = useGo();
  const read = useRead(drivers.get, { params: { id: driverId } });
  const { renew, clockOff, consequences } = useDriverActions(driverId);
  return (
    <RecordPage
      {...props}
      kind="Driver"
      calls={drivers}
      read={read}
      name={read.data?.name}
      consequences={consequences}
    >
      {(driver) => {
        const working = driver.userId !== null && !driver.archived;
        return (
          <>
            {!working && !driver.archived && (
              <Slip>
                <Invite {...driver} onRenew={() => renew(driver)} />
              </Slip>
            )}
            <DriverFacts driver={driver} />
            <Slip ruled>
              {working && (
                <ListRow icon={MapPin} title="Show on the map" onPress={() => go.to('Map', { driverId })} />
              )}
              <ListRow icon={Ticket} title="Trips" onPress={() => go.to('Trips', { driverId })} />
              <ListRow icon={Route} title="Replay a day" onPress={() => go.to('Replay', { driverId })} />
              <ListRow icon={FileText} title="Statement" onPress={() => go.to('Statement', { driverId })} />
            </Slip>
            {working && (
              <Slip ruled>
                {driver.status !== 'not_available' && (
                  <ListRow
                    icon={Moon}
                    title="Clock off"
                    detail="For a driver who went home without switching."
                    chevron={false}
                    onPress={() => clockOff(driver)}
                  />
                )}
                <ListRow
                  icon={Smartphone}
                  title="Lost phone"
                  detail="Shuts the old phone out, and makes a new invite."
                  chevron={false}
                  onPress={() => renew(driver)}
                />
              </Slip>
            )}
          </>
        );
      }}
    </RecordPage>
  );
}

export function DriverStamp({ driver }: { driver: Driver }): ReactNode {
  if (driver.archived) return <Stamp label="Archived" tone="grey" />;
  return driver.userId ? (
    <Stamp {...driverStamps[driver.status]} />
  ) : (
    <Stamp label="Not joined" tone="amber" />
  );
}

function DriverFacts(props: { driver: Driver }): ReactNode {
  const driver = useLiveDriver(props.driver);
  const format = useFormat();
  return (
    <Slip>
      <Fact label="Status">
        <DriverStamp driver={driver} />
      </Fact>
      <Fact label="Phone">
        <PhoneLink phone={driver.phone} text={format.phone(driver.phone)} name={driver.name} />
      </Fact>
      <Fact label="Licence" figure>
        {driver.licenceNo}
      </Fact>
      <Fact label="Usual car" figure>
        {driver.carPlate}
      </Fact>
      <Fact label="Last seen">
        {driver.lastFixAt &&
          [format.dateTime(driver.lastFixAt), driver.lastPlace].filter(Boolean).join(' · ')}
      </Fact>
      <Fact label="Battery" figure>
        {driver.batteryPct !== null && `${driver.batteryPct}%`}
      </Fact>
    </Slip>
  );
}
