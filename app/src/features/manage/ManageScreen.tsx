import FileUp from 'lucide-react-native/icons/file-up';
import MapPin from 'lucide-react-native/icons/map-pin';
import Plus from 'lucide-react-native/icons/plus';
import Settings from 'lucide-react-native/icons/settings';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { useGo, useParams } from '../../navigation/go';
import { useMember } from '../../store/member';
import { Button, IconButton } from '../../ui/Button';
import { Segmented } from '../../ui/choices';
import { Stack } from '../../ui/layout';
import { ListRow } from '../../ui/ListRow';
import { Screen } from '../../ui/Screen';
import { Slip } from '../../ui/Slip';
import { Split } from '../../ui/Split';
import { EmptyState } from '../../ui/states';
import { useTheme } from '../../ui/theme';
import { ExportButton } from '../exports/ExportButton';
import { directories } from './directories';
import { Directory } from './Directory';

const choices = [
  { value: 'drivers', label: 'Drivers' },
  { value: 'cars', label: 'Cars' },
  { value: 'customers', label: 'Customers' },
  { value: 'more', label: 'More' },
] as const;

export function ManageScreen(): ReactNode {
  const [params, setParams] = useParams<'Manage'>();
  const { desk, gutter } = useTheme();
  const go = useGo();
  const list = choices.find(({ value }) => value === params.list)?.value ?? 'drivers';
  const directory = list === 'more' ? undefined : directories[list];
  const { id } = params;
  const Import = desk ? Button : IconButton;

  const add = directory && (
    <Button label={`Add ${directory.noun}`} icon={Plus} onPress={() => go.to(`${directory.screen}Form`)} />
  );
  const detail =
    directory &&
    (id ? (
      <directory.Page key={id} id={id} onClose={() => setParams({ id: undefined })} />
    ) : (
      <Stack grow justify="center">
        <EmptyState
          drawing={directory.drawing}
          title={`No ${directory.noun} is open`}
          body="Pick one from the list to see it here."
        />
      </Stack>
    ));

  return (
    <Screen
      title="Manage"
      scroll={false}
      actions={
        directory && (
          <>
            <Import
              label="Import"
              kind={desk ? 'outline' : 'quiet'}
              icon={FileUp}
              onPress={() => go.to('Import', { kind: list === 'more' ? undefined : list })}
            />
            <ExportButton list={directory.endpoint} input={{}} name={list} />
            {desk && add}
          </>
        )
      }
      footer={!desk && add}
    >
      <Split
        detail={detail}
        list={
          <>
            <Stack style={{ paddingHorizontal: gutter, paddingTop: 12 }}>
              <Segmented
                label="What to manage"
                options={choices}
                value={list}
                onChange={(next) => setParams({ list: next, id: undefined })}
              />
            </Stack>
            {list === 'more' ? (
              <More />
            ) : (
              <Directory
                key={list}
                list={list}
                openId={desk ? id : undefined}
                onOpen={(next) =>
                  desk ? setParams({ list, id: next }) : go.to(directories[list].screen, { id: next })
                }
              />
            )}
          </>
        }
      />
    </Screen>
  );
}

function More(): ReactNode {
  const go = useGo();
  const { gutter } = useTheme();
  const owner = useMember().role === 'owner';
  return (
    <ScrollView contentContainerStyle={{ padding: gutter }}>
      <Slip ruled>
        <ListRow
          icon={MapPin}
          title="Saved places"
          detail="Your own names for places, first in every search"
          onPress={() => go.to('Places')}
        />
        {owner && (
          <ListRow
            icon={Users}
            title="Staff"
            detail="Dispatchers and owners"
            onPress={() => go.to('Staff')}
          />
        )}
        <ListRow
          icon={FileUp}
          title="Import"
          detail="Drivers, cars, customers or bookings from a sheet"
          onPress={() => go.to('Import')}
        />
        <ListRow
          icon={Settings}
          title="Settings"
          detail="Company, alerts, your data and account"
          onPress={() => go.to('Settings')}
        />
      </Slip>
    </ScrollView>
  );
}
