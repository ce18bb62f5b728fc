import type { z } from 'zod';
import type { Topic } from './endpoint.ts';
import { byId, directoryQuery, type Page, pageOf, removal } from './fields.ts';

interface Call<M> {
  method: M;
  path: string;
  summary: string;
  access: 'office';
  topics: readonly Topic[];
}
type OnOne<M, R> = Call<M> & { params: typeof byId; response: R };

interface Directory<R extends z.ZodType, F, C> {
  list: Call<'GET'> & { query: typeof directoryQuery; response: z.ZodType<Page<z.output<R>>> };
  create: Call<'POST'> & { body: F; response: R; status: 201 };
  get: OnOne<'GET', R>;
  update: OnOne<'PATCH', R> & { body: C };
  remove: OnOne<'DELETE', typeof removal>;
  restore: OnOne<'POST', R>;
}

/** The six calls that drivers, cars and customers each have. */
export function directory<R extends z.ZodType, F extends z.ZodType, C extends z.ZodType>(of: {
  topic: 'drivers' | 'cars' | 'customers';
  alsoChanges: Topic[];
  record: R;
  fields: F;
  changes: C;
}): Directory<R, F, C> {
  const noun = of.topic.slice(0, -1);
  const reads = { access: 'office', path: `/${of.topic}`, topics: [of.topic] } as const;
  const writes = { ...reads, topics: [of.topic, ...of.alsoChanges] };
  const one = { path: `/${of.topic}/:id`, params: byId, response: of.record };
  return {
    list: {
      ...reads,
      method: 'GET',
      summary: `List or search ${of.topic}`,
      query: directoryQuery,
      response: pageOf(of.record),
    },
    create: {
      ...writes,
      method: 'POST',
      summary: `Add a ${noun}`,
      body: of.fields,
      response: of.record,
      status: 201,
    },
    get: { ...reads, ...one, method: 'GET', summary: `Read a ${noun}` },
    update: { ...writes, ...one, method: 'PATCH', summary: `Change a ${noun}`, body: of.changes },
    remove: {
      ...writes,
      ...one,
      method: 'DELETE',
      summary: `Delete a ${noun}, or archive one that has trips`,
      response: removal,
    },
    restore: {
      ...writes,
      ...one,
      method: 'POST',
      path: `${one.path}/restore`,
      summary: `Restore an archived ${noun}`,
    },
  };
}
