import type { Dashboard } from '@cab/core/dashboard/schema';
import type { ReactNode } from 'react';
import { useGo } from '../../navigation/go';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { Stack } from '../../ui/layout';
import { Slip } from '../../ui/Slip';
import { EmptyState } from '../../ui/states';
import { useTheme } from '../../ui/theme';

export function FirstSteps({ hasDrivers, hasCars }: Dashboard): ReactNode {
  const { desk } = useTheme();
  const go = useGo();
  const addCar = !hasCars && <Button label="Add a car" kind="outline" onPress={() => go.to('CarForm')} />;
  if (hasDrivers)
    return (
      addCar && (
        <Banner tone="ink" title="No cars yet" body="With a car, a trip shows its plate." action={addCar} />
      )
    );
  return (
    <Slip ruled>
      <EmptyState
        drawing="cab"
        title="Get your fleet on the road"
        body="A driver joins with an invite code, and then shows on your map."
      >
        <Stack gap={8} style={desk ? { flexDirection: 'row' } : { width: 260 }}>
          <Button label="Add your first driver" onPress={() => go.to('DriverForm')} />
          {addCar}
          <Button label="Import a sheet" kind="quiet" onPress={() => go.to('Import', { kind: 'drivers' })} />
        </Stack>
      </EmptyState>
    </Slip>
  );
}
