import type { ReactNode } from 'react';
import { Screen } from '../../ui/Screen';
import { Section } from '../../ui/Section';
import { FirstSync } from './FirstSync';
import { CheckList } from './setup/CheckList';
import { RefusedTaps } from './status/RefusedTaps';
import { StatusSwitch } from './status/StatusSwitch';
import { TrackingSummary } from './status/TrackingSummary';
import { Waiting } from './status/Waiting';
import { useDriverView } from './tracking/hooks';

export function StatusScreen(): ReactNode {
  const view = useDriverView();
  return (
    <Screen title="Status" width="form">
      {view?.loaded ? (
        <>
          <RefusedTaps refused={view.refusedTaps.filter(({ tap }) => tap.type === 'status')} />
          <StatusSwitch current={view.status} />
          <Section title="Tracking">
            <TrackingSummary view={view} />
          </Section>
          <Waiting view={view} />
        </>
      ) : (
        <FirstSync />
      )}
      {view?.tracks && (
        <Section title="Tracking check">
          <CheckList />
        </Section>
      )}
    </Screen>
  );
}
