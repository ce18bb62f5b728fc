import { searchPlaces } from '@cab/core/geo/schema';
import { savedPlaceFields, savedPlaces, type SavedPlace } from '@cab/core/places/schema';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { useForm } from '../../forms/form';
import { FormScreen } from '../../forms/FormScreen';
import { PinPicker } from '../../map/PinPicker';
import { useGo } from '../../navigation/go';
import { useAction } from '../../store/write';
import { Button } from '../../ui/Button';
import { Combobox } from '../../ui/Combobox';
import { useConfirm } from '../../ui/confirm';
import { Field } from '../../ui/Field';
import { Row } from '../../ui/layout';
import { Slip } from '../../ui/Slip';
import { TextField } from '../../ui/TextField';
import { Edited, useSaving } from '../manage/editing';
import { useLookup } from '../trips/form/lookup';

export function PlaceFormScreen(): ReactNode {
  return <Edited get={savedPlaces.get}>{(place) => <PlaceForm place={place} />}</Edited>;
}

function PlaceForm({ place }: { place: SavedPlace | undefined }): ReactNode {
  const go = useGo();
  const confirm = useConfirm();
  const [remove, removing] = useAction(savedPlaces.remove);
  const before = {
    name: place?.name ?? '',
    address: place?.address ?? '',
    point: place ? { lat: place.lat, lng: place.lng } : null,
  };
  const form = useForm({
    schema: savedPlaceFields,
    fieldOf: { lat: 'point', lng: 'point' },
    ...useSaving('Place', savedPlaces, before, ({ point, ...words }) => ({ ...words, ...point })),
  });
  const { address, point } = form.values;
  const [found, setFound] = useState(address);
  const search = useLookup(
    searchPlaces,
    address.trim() && address !== found ? { query: { q: address } } : null,
    300,
  );

  const askToDelete = async ({ id, name }: SavedPlace): Promise<void> => {
    if (
      !(await confirm({
        title: `Delete ${name}?`,
        body: 'Trips that go there keep their address.',
        action: 'Delete',
        danger: true,
      }))
    )
      return;
    const outcome = await remove(
      { params: { id } },
      { done: 'Place deleted.', unsent: { title: `Delete ${name}` } },
    );
    if (outcome.status === 'refused') return;
    form.release();
    go.back();
  };

  return (
    <FormScreen form={form} title={place ? 'Edit place' : 'New place'}>
      <TextField
        label="Name"
        hint="What you call it, such as Depot."
        {...form.text('name')}
        autoComplete="off"
        autoFocus={!place}
      />
      <Combobox
        label="Address"
        {...form.text('address')}
        options={search.items.map(({ label, lat, lng }) => ({
          key: `${label} ${lat} ${lng}`,
          title: label,
          lat,
          lng,
        }))}
        loading={search.loading}
        onPick={({ title, lat, lng }) => {
          setFound(title);
          form.set({ address: title, point: { lat, lng } });
        }}
      />
      <Field label="Where the car stops" hint="Tap the map to move the pin." error={form.errorOf('point')}>
        <Slip ruled style={{ height: 280 }}>
          <PinPicker key={found} kind="pickup" value={point} onChange={(next) => form.set({ point: next })} />
        </Slip>
      </Field>
      {place && (
        <Row>
          <Button
            label="Delete place"
            kind="outline"
            tone="red"
            icon={Trash}
            busy={removing}
            onPress={() => askToDelete(place)}
          />
        </Row>
      )}
    </FormScreen>
  );
}
