import type { Condition } from '@cab/client/tracker/device';
import type { DriverView } from '@cab/client/tracker/view';
import { MINUTE } from '@cab/core/time/calendar';
import type { ReactNode } from 'react';
import { useFormat } from '../../../store/member';
import { Fact } from '../../../ui/Fact';
import { Stack } from '../../../ui/layout';
import { Slip } from '../../../ui/Slip';
import { Stamp } from '../../../ui/Stamp';
import { Text } from '../../../ui/Text';
import type { Tone } from '../../../ui/theme';
import { useNow } from '../../../ui/timing';
import { isBlind } from '../setup/checks';
import { useCondition } from '../tracking/hooks';

const SILENT_AFTER_MS = 5 * MINUTE;

function verdictOn(
  view: DriverView,
  condition: Condition | undefined,
  now: number,
): [label: string, Tone, why: string] {
  if (!view.tracks)
    return [
      'Another phone tracks',
      'grey',
      'Your location comes from the phone on which you last signed in. You can still work your trips here.',
    ];
  if (view.status === 'not_available')
    return ['Tracking off', 'grey', 'You are off duty, so the GPS is not used.'];
  if (condition && isBlind(condition))
    return ['Tracking off', 'red', 'The office can’t see you. The check below says why.'];
  if (!view.lastFixAt || now - Date.parse(view.lastFixAt) > SILENT_AFTER_MS)
    return ['Looking for GPS', 'amber', 'There is no accurate position yet. It helps to be under open sky.'];
  if (view.failing)
    return [
      'Tracking offline',
      'amber',
      'Your route is saved on this device, and is sent when you are back online.',
    ];
  return ['Tracking on', 'green', 'The office can see where you are.'];
}

export function TrackingSummary({ view }: { view: DriverView }): ReactNode {
  const format = useFormat();
  const now = useNow() + view.clockOffsetMs;
  const [label, tone, why] = verdictOn(view, useCondition(), now);
  const when = (at: string | null): string =>
    at ? `${format.time(at)} · ${format.ago(at, now)}` : 'None yet';
  const waiting = [
    view.waitingTaps.length > 0 && format.count(view.waitingTaps.length, 'change'),
    view.waitingFixes > 0 && format.count(view.waitingFixes, 'fix', 'fixes'),
  ].filter(Boolean);
  return (
    <Slip>
      <Stack gap={8}>
        <Stamp label={label} tone={tone} />
        <Text>{why}</Text>
      </Stack>
      <Stack gap={4}>
        <Fact label="Last fix">{when(view.lastFixAt)}</Fact>
        <Fact label="Last sent">{when(view.syncedAt)}</Fact>
        <Fact label="Waiting">{waiting.join(' and ') || 'Nothing'}</Fact>
      </Stack>
    </Slip>
  );
}
