import type { Customer } from '@cab/core/customers/schema';
import type { Car } from '@cab/core/fleet/cars';
import type { Driver } from '@cab/core/fleet/drivers';
import FileUp from 'lucide-react-native/icons/file-up';
import { memo, useState, type ReactNode } from 'react';
import { useGo } from '../../navigation/go';
import type { ManageList } from '../../navigation/routes';
import { useFormat } from '../../store/member';
import { usePages } from '../../store/read';
import { Button } from '../../ui/Button';
import { Chips } from '../../ui/choices';
import { Row } from '../../ui/layout';
import { List } from '../../ui/List';
import { ListRow } from '../../ui/ListRow';
import { EmptyState } from '../../ui/states';
import { SearchField } from '../../ui/TextField';
import { useTheme } from '../../ui/theme';
import { useDebounced } from '../../ui/timing';
import { UnsentRows } from '../unsent/UnsentRows';
import { directories } from './directories';
import { DriverStamp } from './DriverScreen';

type Entry = Driver | Car | Customer;
type Props = { list: ManageList; openId: string | undefined; onOpen: (id: string) => void };

export function Directory({ list, openId, onOpen }: Props): ReactNode {
  const { endpoint, drawing, advice } = directories[list];
  const go = useGo();
  const { gutter } = useTheme();
  const [search, setSearch] = useState('');
  const [archived, setArchived] = useState(false);
  const query = { q: useDebounced(search.trim()) || undefined, archived };
  const pages = usePages(endpoint, query);

  let empty = (
    <EmptyState drawing={drawing} title={`No ${list} yet`} body={advice}>
      <Button
        label="Import a sheet"
        kind="outline"
        icon={FileUp}
        onPress={() => go.to('Import', { kind: list })}
      />
    </EmptyState>
  );
  if (archived)
    empty = (
      <EmptyState
        drawing="cards"
        title={`No archived ${list}`}
        body="One that you delete is kept here if it has trips."
      />
    );
  if (query.q)
    empty = (
      <EmptyState
        drawing="search"
        title="Nothing matches"
        body={`Try fewer letters, or look among the ${archived ? 'current' : 'archived'} ${list}.`}
      />
    );

  return (
    <>
      <Row style={{ paddingHorizontal: gutter, paddingTop: 8, paddingBottom: 12 }}>
        <SearchField label={`Search ${list}`} value={search} onChangeText={setSearch} style={{ flex: 1 }} />
        <Chips
          label="Filters"
          options={[{ value: true, label: 'Archived' }]}
          value={[archived]}
          onChange={() => setArchived(!archived)}
        />
      </Row>
      <List<Entry>
        look="rows"
        source={pages}
        keyOf={({ id }) => id}
        renderItem={(entry) => <EntryRow entry={entry} selected={entry.id === openId} onOpen={onOpen} />}
        header={<UnsentRows path={endpoint.path} />}
        empty={empty}
      />
    </>
  );
}

type RowProps = Pick<Props, 'onOpen'> & { entry: Entry; selected: boolean };

const EntryRow = memo(function EntryRow({ entry, selected, onOpen }: RowProps): ReactNode {
  const row = { selected, onPress: () => onOpen(entry.id) };
  const format = useFormat();
  const line = (...parts: (string | null)[]): string => parts.filter(Boolean).join(' · ');
  if ('plate' in entry) {
    return (
      <ListRow
        {...row}
        figure
        title={entry.plate}
        detail={line(
          entry.model,
          entry.seats === 1 ? '1 seat' : `${entry.seats} seats`,
          entry.defaultDriverName,
        )}
      />
    );
  }
  if ('status' in entry) {
    return (
      <ListRow
        {...row}
        title={entry.name}
        detail={line(format.phone(entry.phone), entry.carPlate)}
        trailing={<DriverStamp driver={entry} />}
        chevron={false}
      />
    );
  }
  return <ListRow {...row} title={entry.name} detail={format.phone(entry.phone)} />;
});
