import type { LatLng } from '@cab/core/geo/schema';
import { memo, useEffect, useImperativeHandle, type ReactNode, type Ref } from 'react';
import { ScrollView } from 'react-native';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { Row, Stack } from '../../ui/layout';
import { makeStyles } from '../../ui/theme';
import { useNewTripForm } from '../trips/form/new-trip';
import { RepeatFields } from '../trips/form/SeriesFields';
import { TripFields } from '../trips/form/TripFields';
import { BLANK, pointOf } from '../trips/form/values';
import { Pane } from './Pane';

/** What the map shows of a trip. */
export type Sketch = { pickup: LatLng | null; drop: LatLng | null; driverId: string | null };

type Props = {
  ref: Ref<{ focus: () => void }>;
  hidden: boolean;
  onSketch: (sketch: Sketch | undefined) => void;
};

/** The booking form, always at hand and ready for the next call as soon as one is saved. */
export const BookingPane = memo(function BookingPane({ ref, hidden, onSketch }: Props): ReactNode {
  const styles = useStyles();
  const startAgain = (): void => {
    form.reset();
    form.focus('phone');
  };
  const form = useNewTripForm(BLANK, startAgain);
  useImperativeHandle(ref, () => ({ focus: () => form.focus('phone') }));

  const { pickupAt, dropAt, driverId } = form.values;
  useEffect(() => {
    const [pickup, drop] = [pointOf(pickupAt), pointOf(dropAt)];
    onSketch(pickup || drop || driverId ? { pickup, drop, driverId } : undefined);
  }, [pickupAt, dropAt, driverId, onSketch]);

  return (
    <Pane title="New trip" style={[styles.pane, hidden && !form.dirty && styles.hidden]}>
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.fields}>
        <TripFields form={form}>
          <RepeatFields form={form} />
        </TripFields>
      </ScrollView>
      <Stack gap={8} style={styles.footer}>
        {!!form.message && <Banner tone="red" title={form.message} />}
        <Row>
          <Button label="Save" shortcut="Ctrl Enter" grow busy={form.submitting} onPress={form.submit} />
          <Button
            label="Clear"
            kind="outline"
            onPress={async () => (await form.mayLeave()) && startAgain()}
          />
        </Row>
      </Stack>
    </Pane>
  );
});

const useStyles = makeStyles(({ colors }) => ({
  pane: { width: '27%', minWidth: 330, maxWidth: 440, borderRightWidth: 1, borderRightColor: colors.edge },
  hidden: { display: 'none' },
  fields: { padding: 12 },
  footer: { padding: 12, borderTopWidth: 1, borderTopColor: colors.rule },
}));
