import { customers } from '@cab/core/customers/schema';
import { registerFirm } from '@cab/test/support/firm';
import { startServer } from '@cab/test/support/server';
import { rowsOf } from '@cab/test/support/site';
import { afterAll, expect, test } from 'vitest';

const server = await startServer();
afterAll(server.close);
const { owner } = await registerFirm(server, { country: 'DE', timezone: 'Europe/Berlin' });
const found = async (q) => (await owner.call(customers.list, { query: { q } })).items.map(({ name }) => name);

test('a caller is found by any word of the name, and by the number however it is typed', async () => {
  await owner.call(customers.create, { body: { name: "Testkundin O'Müller-Weiß", phone: '0341 9876543' } });
  await owner.call(customers.create, { body: { name: 'Тестовый Клиент', phone: '+44 20 7946 0123' } });
  for (const q of ['omul', 'WEISS testk', '0341 98', '+49 (0) 341/9876543', '0049341', '9876543', '6543']) {
    expect(await found(q), q).toEqual(["Testkundin O'Müller-Weiß"]);
  }
  expect(await found('клие')).toEqual(['Тестовый Клиент']);
  expect(await found('nobody')).toEqual([]);
});

test('a search follows an edit, and a deleted customer leaves no word behind', async () => {
  const { id } = await owner.call(customers.create, { body: { name: 'Test Before', phone: '030 23125001' } });
  await owner.call(customers.update, { params: { id }, body: { name: 'Test After' } });
  expect([await found('before'), await found('after')]).toEqual([[], ['Test After']]);
  expect(await owner.call(customers.remove, { params: { id } })).toEqual({ archived: false });
  expect(await rowsOf(server, 'select from customer_words where customer_id = $1', id)).toEqual([]);
});
