import type { OutboxStorage } from '@cab/client/outbox/storage';
import type { Device } from '@cab/client/tracker/device';
import type { Alert } from '@cab/core/alerts/schema';
import type { Reading } from '@cab/core/tracking/cadence';
import type { Hindrance, Permission } from '@cab/core/tracking/schema';

/** One piece of text that outlives the app. Writing null removes it. */
export type Slot = { read: () => Promise<string | null>; write: (text: string | null) => Promise<void> };

export type Gps = Pick<Device, 'track' | 'locate'> & {
  permission: () => Promise<Permission>;
  /** Raises the system's prompts, if it still shows them. */
  ask: () => Promise<void>;
  /** On a phone this defines the background task, so it must be called while the bundle loads. */
  onReadings: (take: (readings: Reading[]) => Promise<void>) => void;
};

/** The device's settings that can stop tracking or alerts. */
export type Setup = {
  /** For each hindrance that this kind of device can have, whether it has it now. */
  checks: Partial<Record<Hindrance, () => Promise<boolean>>>;
  batteryPct: () => Promise<number | null>;
  /** Opens the page that mends a hindrance, or the app's own. Null in a browser, which can open neither. */
  openSettings: ((hindrance?: Hindrance) => Promise<void>) | null;
};

export type Notifications = {
  allowed: () => Promise<boolean>;
  /** Says whether they are allowed now. A browser asks only after a tap. */
  ask: () => Promise<boolean>;
  /** Rejects where the system refuses, as a phone's browser does. */
  show: (alert: Alert) => Promise<void>;
  /** Also tells, once, of the tap that launched the app. Returns the function that stops it. */
  onTap: (listener: (alert: Alert) => void) => () => void;
  dismissAll: () => Promise<void>;
};

/** A file is kept as a download in a browser, and through the share sheet on a phone. */
export type Files = {
  /** Null if the user picks none. */
  pick: () => Promise<{ name: string; bytes: Uint8Array<ArrayBuffer> } | null>;
  /** Fetches a path of the server as this session. Throws a `Refusal` or `Unreachable`. */
  download: (file: { path: string; accept: string; fileName: string }) => Promise<void>;
  save: (file: { fileName: string; text: string; type: string }) => Promise<void>;
  print: (html: string) => Promise<void>;
};

/** All that the app needs from the device. */
export type Services = {
  /** Without a trailing slash. */
  serverUrl: string;
  /** Null for the map that our own server draws. */
  mapTilerKey: string | null;
  /** Null in a browser, whose session is an HttpOnly cookie. */
  token: Slot | null;
  /** The token of a sign-out that the server has not yet heard of. It is used for nothing else. */
  tokenToEnd?: Slot;
  /** The last data loaded, for opening with no network. */
  lastData: Slot;
  outbox: OutboxStorage;
  now: () => number;
  newId: () => string;
  locale: () => { language: string; country: string | null; timeZone: string | null };
  copyText: (text: string) => Promise<unknown>;
  /** Null where the system has no share sheet. */
  shareText: ((text: string) => Promise<unknown>) | null;
  /** The class that opens the live socket as this session. */
  socketClass: (token: () => string | null) => unknown;
  /** Opens directions to `lat,lng` or to an address. Rejects if the device has no maps app. */
  navigateTo: (destination: string) => Promise<unknown>;
  /** Tells of each change of network, until the function that it returns is called. */
  onNetwork: (listener: (online: boolean) => void) => () => void;
  playSound: () => void;
  notifications: Notifications;
  gps: Gps;
  setup: Setup;
  files: Files;
};
