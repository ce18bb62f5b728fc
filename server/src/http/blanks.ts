import { z } from 'zod';

/**
 * A parser for what other programs send, which often spell out a field that they have no value for. Where the schema
 * does not take that `blank`, the field is read as `meaning`: by default, as left out.
 */
export function parserAllowingBlanks<T>(
  schema: z.ZodType<T>,
  blank: null | '',
  meaning?: '',
): (sent: unknown) => z.ZodSafeParseResult<T> {
  const compiled = z.compile(schema);
  return (sent) => {
    const result = compiled.safeParse(sent);
    if (result.success || typeof sent !== 'object' || sent === null) return result;
    const atFault = new Set(result.error.issues.map(({ path }) => path[0]));
    const isBlank = ([name, value]: [string, unknown]): boolean => value === blank && atFault.has(name);
    const fields = Object.entries(sent);
    if (!fields.some(isBlank)) return result;
    const meant = meaning === undefined ? [] : fields.filter(isBlank).map(([name]) => [name, meaning]);
    return compiled.safeParse(Object.fromEntries([...fields.filter((field) => !isBlank(field)), ...meant]));
  };
}
