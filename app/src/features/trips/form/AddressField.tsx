import type { Input } from '@cab/core/api/endpoint';
import { searchPlaces, type Place, type PlaceKind } from '@cab/core/geo/schema';
import Bed from 'lucide-react-native/icons/bed';
import Crosshair from 'lucide-react-native/icons/crosshair';
import History from 'lucide-react-native/icons/history';
import Hospital from 'lucide-react-native/icons/hospital';
import MapPin from 'lucide-react-native/icons/map-pin';
import PenLine from 'lucide-react-native/icons/pen-line';
import Plane from 'lucide-react-native/icons/plane';
import Star from 'lucide-react-native/icons/star';
import TrainFront from 'lucide-react-native/icons/train-front';
import { useState, type ReactNode } from 'react';
import { Combobox, type Suggestion } from '../../../ui/Combobox';
import { StopMark } from '../../../ui/Docket';
import type { Glyph } from '../../../ui/Icon';
import { useLookup } from './lookup';
import { PinDialog } from './PinDialog';
import { useSearchField } from './search-field';
import type { TripForm } from './trip-form';
import { pointOf, stopValues, type StopKind, type Values } from './values';

const SEARCH_DELAY_MS = 300;

const icons: Partial<Record<PlaceKind, Glyph>> = {
  airport: Plane,
  station: TrainFront,
  hotel: Bed,
  hospital: Hospital,
  saved: Star,
  earlier: History,
};

type Option = Suggestion & { place?: Place };

const PIN: Option = { key: 'pin', title: 'Drop a pin on the map', icon: Crosshair };
const AS_TYPED: Option = { key: 'typed', title: 'Use as typed', icon: PenLine };

function searchFor(q: string, kind: StopKind, { customerId, pickupAt }: Values): Input<typeof searchPlaces> {
  return { query: { q, customerId: customerId ?? undefined, ...(kind === 'drop' && pointOf(pickupAt)) } };
}

export function AddressField({
  form,
  kind,
  onNext,
}: {
  form: TripForm;
  kind: StopKind;
  onNext: () => void;
}): ReactNode {
  const { values } = form;
  const at = values[`${kind}At`];
  const [pinning, setPinning] = useState(false);

  const { focused, sought, props } = useSearchField(form, kind, async (find, typed) => {
    const [best] = (await find(searchPlaces, searchFor(typed[kind], kind, typed))) ?? [];
    return best?.exact ? stopValues(kind, best.label, best) : null;
  });
  const found = useLookup(
    searchPlaces,
    focused && !at ? searchFor(sought, kind, values) : null,
    sought ? SEARCH_DELAY_MS : 0,
  );

  const places = found.items
    .filter(({ label }) => sought || label !== values.pickup)
    .map((place): Option => ({
      key: `${place.label} ${place.lat} ${place.lng}`,
      title: place.label,
      icon: icons[place.kind] ?? MapPin,
      place,
    }));
  const trouble = found.failed ? 'Address search can’t be reached.' : 'No address matches.';
  const pin = { ...PIN, detail: sought && places.length === 0 ? trouble : undefined };
  const options = found.loading ? [] : [...places, pin, ...(sought ? [AS_TYPED] : [])];

  const pick = ({ key, place }: Option): void => {
    if (key === PIN.key) return setPinning(true);
    form.set(stopValues(kind, place?.label ?? values[kind], place ?? 'typed'));
    onNext();
  };
  const undecided = !!sought && !focused && !form.completing;

  return (
    <>
      <Combobox
        label={kind === 'pickup' ? 'Pickup' : 'Drop'}
        {...props}
        hint={
          at === 'typed'
            ? 'As typed, with no place on the map.'
            : undecided
              ? 'Not found for certain. Pick it from the list.'
              : undefined
        }
        placeholder="Address or place"
        enterKeyHint="next"
        leading={<StopMark kind={kind} />}
        options={options}
        loading={found.loading}
        autoHighlight={!!sought && places.length > 0}
        onPick={pick}
        onSubmitEditing={onNext}
      />
      {pinning && (
        <PinDialog
          kind={kind}
          text={values[kind]}
          point={pointOf(at)}
          near={found.items[0] ?? pointOf(values.pickupAt)}
          onClose={() => setPinning(false)}
          onPin={(text, point) => form.set(stopValues(kind, text, point))}
        />
      )}
    </>
  );
}
