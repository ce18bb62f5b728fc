import { companyFields } from '@cab/core/companies/schema';
import { formatFor } from '@cab/core/text/format';
import { startOfDay } from '@cab/core/time/calendar';
import ReconnectingWebSocket from 'partysocket/ws';

beforeAll(() => {
  delete globalThis.MessageEvent;
  Intl.DateTimeFormat = new Proxy(Intl.DateTimeFormat, {
    construct(Format, [locales, options]) {
      if (options?.timeZone === 'Asia/Kolkata')
        throw new RangeError('Incorrect timeZone information provided');
      return new Format(locales, options);
    },
  });
  jest.requireActual('./polyfills');
});

test('a live message arrives on a phone, which has no MessageEvent', async () => {
  const made = Promise.withResolvers();
  const socket = new ReconnectingWebSocket('wss://cabs.example.com', undefined, {
    WebSocket: class {
      addEventListener = (type, listener) => type === 'message' && made.resolve(listener);
      removeEventListener() {}
    },
  });
  const heard = jest.fn();
  socket.addEventListener('message', ({ data }) => heard(data));
  (await made.promise)({ type: 'message', data: '{}' });
  socket.close();
  expect(heard).toHaveBeenCalledWith('{}');
});

test('a company’s time zone works on a phone that knows it by another name', () => {
  const timezone = 'Asia/Kolkata';
  const format = formatFor({ country: 'GB', timezone, distanceUnit: 'km', currency: 'INR' });
  expect(format.time('2031-07-14T01:00:00Z')).toBe('06:30');
  expect(startOfDay('2031-07-14', timezone)).toBe('2031-07-13T18:30:00.000Z');
  expect(companyFields.shape.timezone.parse(timezone)).toBe(timezone);
  expect(companyFields.shape.timezone.safeParse('Asia/Nowhere').success).toBe(false);
});
