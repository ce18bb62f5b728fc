import { savedPlaces } from '@cab/core/places/schema';
import MapPin from 'lucide-react-native/icons/map-pin';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { useGo } from '../../navigation/go';
import { usePages } from '../../store/read';
import { Button } from '../../ui/Button';
import { List } from '../../ui/List';
import { ListRow } from '../../ui/ListRow';
import { Screen } from '../../ui/Screen';
import { Slip } from '../../ui/Slip';
import { EmptyState } from '../../ui/states';
import { SearchField } from '../../ui/TextField';
import { useTheme } from '../../ui/theme';
import { useDebounced } from '../../ui/timing';
import { ExportButton } from '../exports/ExportButton';
import { UnsentRows } from '../unsent/UnsentRows';

export function PlacesScreen(): ReactNode {
  const go = useGo();
  const { desk } = useTheme();
  const [search, setSearch] = useState('');
  const query = { q: useDebounced(search.trim()) || undefined };
  const pages = usePages(savedPlaces.list, query);
  const add = <Button label="Add place" icon={Plus} onPress={() => go.to('PlaceForm')} />;
  return (
    <Screen
      title="Saved places"
      width="form"
      scroll={false}
      toolbar={<SearchField label="Search places" value={search} onChangeText={setSearch} />}
      actions={
        <>
          <ExportButton list={savedPlaces.list} input={{ query }} name="places" />
          {desk && add}
        </>
      }
      footer={!desk && add}
    >
      <List
        source={pages}
        keyOf={({ id }) => id}
        header={<UnsentRows path={savedPlaces.list.path} />}
        renderItem={({ id, name, address }) => (
          <Slip ruled>
            <ListRow icon={MapPin} title={name} detail={address} onPress={() => go.to('PlaceForm', { id })} />
          </Slip>
        )}
        empty={
          query.q ? (
            <EmptyState drawing="search" title="Nothing matches" body="Try fewer letters." />
          ) : (
            <EmptyState
              drawing="map"
              title="No saved places yet"
              body="Save “Depot” or “School, rear gate”, and it comes first when you type an address."
            />
          )
        }
      />
    </Screen>
  );
}
