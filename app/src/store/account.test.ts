import { memorySlot, memoryStorage } from '../../../dev/phone/memory-storage';
import { finishSignOut, signOut } from './account';
import { createStore } from './store';

test('a phone’s sign-out with no network reaches the server later, once', async () => {
  const token = memorySlot('secret');
  const store = createStore({
    serverUrl: 'https://cabs.example.com',
    token,
    tokenToEnd: memorySlot(),
    lastData: memorySlot(),
    outbox: memoryStorage(),
    notifications: {},
    gps: { onReadings() {} },
  });
  const send = jest.spyOn(globalThis, 'fetch').mockRejectedValue(new Error('No network.'));
  await store.dispatch(signOut());
  await store.dispatch(finishSignOut());
  expect([await token.read(), store.getState().session.me]).toEqual([null, null]);

  send.mockReset().mockResolvedValue({ ok: true, status: 204 });
  await store.dispatch(finishSignOut());
  await store.dispatch(finishSignOut());
  expect(send.mock.calls).toMatchObject([
    [
      'https://cabs.example.com/api/v1/auth/session',
      { method: 'DELETE', headers: { authorization: 'Bearer secret' } },
    ],
  ]);
});
