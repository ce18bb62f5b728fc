// What browsers have, phones lack, and the app's libraries count on.
import zones from '@vvo/tzdb/raw-time-zones.json';

// partysocket makes one for each message, and React Native treats the error as fatal.
globalThis.MessageEvent ??= class extends Event {
  readonly data: unknown;

  constructor(type: string, init?: MessageEventInit) {
    super(type);
    this.data = init?.data;
  }
} as unknown as typeof MessageEvent;

// Hermes takes only the zones that the system lists. iOS lists Asia/Kolkata as Asia/Calcutta, and an older
// Android lists Europe/Kyiv as Europe/Kiev.
Intl.DateTimeFormat = new Proxy(Intl.DateTimeFormat, {
  construct(Format, [locales, options]: Parameters<typeof Intl.DateTimeFormat>) {
    try {
      return new Format(locales, options);
    } catch (error) {
      const otherNames = zones.find(({ group }) => group.includes(options?.timeZone ?? ''))?.group ?? [];
      for (const timeZone of otherNames) {
        try {
          return new Format(locales, { ...options, timeZone });
        } catch {
          continue;
        }
      }
      throw error;
    }
  },
});
