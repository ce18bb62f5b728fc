import type { Alert } from '@cab/core/alerts/schema';
import type { Pace, Reading } from '@cab/core/tracking/cadence';
import type { Hindrance, Permission } from '@cab/core/tracking/schema';

/** What the office is told of the phone at each sync. */
export interface Condition {
  permission: Permission;
  hindrances: Hindrance[];
  batteryPct: number | null;
}

/** All that the tracker asks of a phone, a browser or a simulated car. */
export interface Device {
  condition(): Promise<Condition>;
  /** Runs the GPS at this pace, or stops it. Called often with the same pace. */
  track(pace: Pace | null): Promise<void>;
  /** Where the car is now, within a few seconds. */
  locate(): Promise<Reading | null>;
  /** Raises an alert while no screen is there to show it. */
  notify(alert: Alert): Promise<void>;
}
