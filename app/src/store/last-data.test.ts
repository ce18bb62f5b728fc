import { memorySlot } from '../../../dev/phone/memory-storage';
import { createLastData, ME } from './last-data';

test('the newest replies and the user outlive a restart, however much was read', async () => {
  const slot = memorySlot();
  const before = createLastData(slot);
  before.put(ME, 'owner');
  for (let page = 0; page < 500; page++) before.put(`/trips/${page}`, page);
  await before.save();

  const after = createLastData(slot);
  await after.load();
  expect([ME, '/trips/499', '/trips/1'].map(after.get)).toEqual(['owner', 499, undefined]);
});

test('a record opens offline as it was last seen, alone or in a list', async () => {
  const data = createLastData(memorySlot());
  data.put('/cars/1', { id: '1', seats: 4 });
  data.put('/cars?archived=false', { items: [{ id: '1', seats: 6 }] });
  expect([data.get('/cars/1'), data.get('/drivers/1')]).toEqual([{ id: '1', seats: 6 }, undefined]);
  data.put('/cars/1', { id: '1', seats: 8 });
  expect(data.get('/cars/1')).toEqual({ id: '1', seats: 8 });
  await data.clear();
});

test('a damaged copy counts as none', async () => {
  const data = createLastData(memorySlot('[["me",'));
  await data.load();
  expect(data.get(ME)).toBeUndefined();
});
