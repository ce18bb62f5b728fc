import { getMe, signOut } from '@cab/core/auth/schema';
import { deleteCompany } from '@cab/core/companies/schema';
import { registerFirm } from '@cab/test/support/firm';
import { startServer } from '@cab/test/support/server';
import { refusalOf, rowsOf } from '@cab/test/support/site';
import { afterAll, expect, test } from 'vitest';

const server = await startServer();
afterAll(server.close);

test("a company with more points than one statement can delete is erased, and no other's", async () => {
  const [leaving, staying] = [await registerFirm(server), await registerFirm(server)];
  await rowsOf(
    server,
    `insert into location_points (company_id, driver_id, client_id, recorded_at, lat, lng, speed_kmh, heading_deg, accuracy_m)
     select id, id, gen_random_uuid(), now(), 0, 0, 0, 0, 0 from companies, generate_series(1, 21000);
     create function time_out() returns trigger language plpgsql as
       $$ begin if (select count(*) from gone) > 20000 then raise query_canceled; end if; return null; end $$;
     create trigger slow after delete on location_points referencing old table as gone execute function time_out()`,
  );
  await leaving.owner.call(deleteCompany, { body: { name: leaving.company.name } });
  expect(await rowsOf(server, 'select company_id, count(*) from location_points group by 1')).toEqual([
    { company_id: staying.company.id, count: 21_000 },
  ]);
});

test('a driver who signs out while the company is being erased is signed out', async () => {
  const firm = await registerFirm(server);
  const driver = await firm.addDriver();
  const waiters =
    'select from pg_stat_activity join pg_locks using (pid) where datname = current_database() and not granted';
  let signingOut;
  await server.database.inCompany(firm.company.id, async (tx) => {
    await tx.deleteFrom('companies').execute();
    signingOut = driver.call(signOut);
    await expect.poll(() => rowsOf(server, waiters)).toHaveLength(1);
  });
  await signingOut;
  expect(await refusalOf(driver.call(getMe))).toMatchObject({ status: 401 });
});
