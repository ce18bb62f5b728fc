import type { Place } from '@cab/core/geo/schema';
import { isDoubtful } from '@cab/core/imports/addresses';
import type { Address } from '@cab/core/imports/schema';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { useFormat } from '../../store/member';
import { Icon } from '../../ui/Icon';
import { Stack } from '../../ui/layout';
import { List } from '../../ui/List';
import { Press } from '../../ui/Press';
import { Slip } from '../../ui/Slip';
import { EmptyState } from '../../ui/states';
import { Text } from '../../ui/Text';
import { makeStyles } from '../../ui/theme';
import type { Importing } from './importing';

export function AddressesStep({ importing }: { importing: Importing }): ReactNode {
  const { addresses, chosen, choose } = importing;
  const format = useFormat();
  const doubtful = addresses.filter(isDoubtful);
  const certain = addresses.filter(({ places }) => places?.[0]?.exact);
  return (
    <List
      source={{ items: doubtful }}
      keyOf={({ text }) => text}
      renderItem={(address) => (
        <Candidates
          address={address}
          chosen={chosen.get(address.text) ?? null}
          onChoose={(place) => choose(address.text, place)}
        />
      )}
      empty={<EmptyState drawing="done" title="No address is in doubt" />}
      header={
        <Stack gap={2} style={{ paddingBottom: 12 }}>
          <Text variant="heading">
            {format.count(doubtful.length, 'address is', 'addresses are')} in doubt
          </Text>
          <Text tone="faint">
            Found for certain: {format.number(certain.length)} of {format.number(addresses.length)}. One that
            you keep as typed is booked too, with no place on the map.
          </Text>
        </Stack>
      }
    />
  );
}

type CandidatesProps = { address: Address; chosen: Place | null; onChoose: (place: Place | null) => void };

function Candidates({ address, chosen, onChoose }: CandidatesProps): ReactNode {
  const styles = useStyles();
  return (
    <Slip ruled role="radiogroup" aria-label={address.text}>
      <Text variant="heading" style={styles.typed}>
        “{address.text}”
      </Text>
      {[...(address.places ?? []), null].map((place, index) => (
        <Press
          key={index}
          role="radio"
          aria-checked={place === chosen}
          selected={place === chosen}
          onPress={() => onChoose(place)}
          style={styles.choice}
        >
          <Icon icon={place === chosen ? CircleCheck : Circle} tone={place === chosen ? 'ink' : 'faint'} />
          <Text grow>{place?.label ?? 'Keep as typed'}</Text>
        </Press>
      ))}
    </Slip>
  );
}

const useStyles = makeStyles(({ target }) => ({
  typed: { padding: 12 },
  choice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    minHeight: target,
    paddingHorizontal: 12,
    paddingVertical: 6,
  },
}));
