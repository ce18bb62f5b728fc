import { CamelCasePlugin, type PluginTransformResultArgs, type QueryResult, type UnknownRow } from 'kysely';

/**
 * Renames a result's columns once, and leaves JSON values as they are. Kysely's own builds each row key by key, which
 * makes a wide one slow to build, to read and to serialise.
 */
export class CamelCaseColumns extends CamelCasePlugin {
  override async transformResult({ result }: PluginTransformResultArgs): Promise<QueryResult<UnknownRow>> {
    const names = Object.keys(result.rows[0] ?? {}).map((column) => ({
      column,
      field: this.camelCase(column),
    }));
    const blank = Object.fromEntries(names.map(({ field }) => [field, null]));
    const rows = result.rows.map((row) => {
      const renamed: UnknownRow = { ...blank };
      for (const { column, field } of names) renamed[field] = row[column];
      return renamed;
    });
    return { ...result, rows };
  }
}
