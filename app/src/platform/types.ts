/** One piece of text that outlives the app. Writing null removes it. */
export type Slot = { read: () => Promise<string | null>; write: (text: string | null) => Promise<void> };

/** All that the app needs from the device. */
export type Services = {
  /** Without a trailing slash. */
  serverUrl: string;
  /** Null in a browser, whose session is an HttpOnly cookie. */
  token: Slot | null;
  /** The last data loaded, for opening with no network. */
  lastData: Slot;
  newId: () => string;
  locale: () => { language: string; country: string | null; timeZone: string | null };
  copyText: (text: string) => Promise<unknown>;
  /** Null where the system has no share sheet. */
  shareText: ((text: string) => Promise<unknown>) | null;
  /** The class that opens the live socket as this session. */
  socketClass: (token: () => string | null) => unknown;
};
