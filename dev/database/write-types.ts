// Writes the types of the database's tables from the migrations.
import { connect } from '@cab/server/db/connection';
import { migrate } from '@cab/server/db/migrate';
import { runCommand } from '@cab/server/settings/setup-error';
import { Cli } from 'kysely-codegen';
import { createThrowawayDatabase, dropDatabase } from './throwaway.ts';

/** A text column that a check confines to listed values has their union as its type. */
async function checkedColumns(url: string): Promise<Record<string, string>> {
  const client = await connect(url);
  const { rows } = await client.query(`
    select conrelid::regclass || '.' || attname as name, pg_get_constraintdef(c.oid) as rule,
      attnotnull as required, atthasdef as generated, attndims > 0 as list
    from pg_constraint c join pg_attribute on attrelid = conrelid and conkey = array[attnum]
    where contype = 'c' and pg_get_constraintdef(c.oid) like '%ARRAY[''%'`);
  await client.end();
  return Object.fromEntries(
    rows.map(({ name, rule, required, generated, list }) => {
      const union = rule.match(/'[^']+'/g).join(' | ');
      const type = `${list ? `(${union})[]` : union}${required ? '' : ' | null'}`;
      return [name, generated ? `Generated<${type}>` : type];
    }),
  );
}

await runCommand(async () => {
  const url = await createThrowawayDatabase();
  try {
    await migrate(url);
    await new Cli().generate({
      url,
      dialect: 'postgres',
      camelCase: true,
      outFile: 'server/src/db/schema.ts',
      typeMapping: { timestamptz: 'string', date: 'string', int8: 'number', numeric: 'number' },
      overrides: { columns: await checkedColumns(url) },
    });
  } finally {
    await dropDatabase(url);
  }
});
