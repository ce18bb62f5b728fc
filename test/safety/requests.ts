// Makes requests from the endpoints' own schemas, so that a new route or field is tried without anyone listing it.
import { pathOf } from '@cab/client/api/caller';
import type { Endpoint } from '@cab/core/api/endpoint';
import { sync, syncItem } from '@cab/core/sync/schema';
import { z } from 'zod';
import type { BusyFirm } from '../support/busy-firm.ts';

/** Where a value stands in a request, such as `body.customer.name`. */
export type Field = { path: string; schema: JsonSchema };
type JsonSchema = z.core.JSONSchema.JSONSchema;

function plain(schema) {
  const choices = schema.anyOf ?? schema.oneOf;
  return choices
    ? plain(choices.find((choice) => choice.type !== 'null'))
    : { ...schema, type: [schema.type].flat()[0] };
}

function fieldsOf(given, path: string[] = []): Field[] {
  const schema = plain(given);
  const inner = schema.items ? { 0: schema.items } : (schema.properties ?? {});
  const below = Object.entries(inner).flatMap(([key, child]) => fieldsOf(child, [...path, key]));
  return path.length > 1 ? [{ path: path.join('.'), schema }, ...below] : below;
}

/** The id of a firm's record that fits a field. */
export function idFor(firm: BusyFirm, { path }: Endpoint, field: string): string {
  const noun = field === 'params.id' ? path.match(/(\w+)\/:id/)![1] : field.split('.').at(-1)!;
  if (/driver/i.test(noun)) return firm.driver.id;
  if (/^car/.test(noun)) return firm.car.id;
  if (/customer|billTo|payer/.test(noun)) return firm.trip.customerId;
  return { staff: firm.dispatcher.id, places: firm.place.id }[noun] ?? firm.trip.id;
}

const USUAL = {
  ...{
    phone: '020 7946 0999',
    email: 'someone@example.com',
    country: 'GB',
    timezone: 'Europe/London',
    currency: 'GBP',
  },
  ...{
    code: '22223333',
    range: '0-255',
    state: 'assigned',
    q: 'Depot',
    cursor: '',
    columns: 'name,phone',
    limit: 50,
  },
};

function usualValue(schema, name: string) {
  if (name in USUAL) return USUAL[name];
  if (schema.format === 'date-time') return new Date().toISOString();
  if (schema.format === 'date')
    return new Date(Date.now() + (name === 'from' ? -2 : name === 'date' ? 0 : 8) * 86_400_000)
      .toISOString()
      .slice(0, 10);
  return schema.const ?? schema.enum?.[0] ?? { string: 'Test text', boolean: false }[schema.type] ?? 1;
}

/** One form that an endpoint's request can take. */
export function shapesOf(endpoint: Endpoint) {
  const { params, query, body } = endpoint;
  const bodies =
    endpoint === sync
      ? syncItem.options.map((item) => sync.body.extend({ items: z.array(item) }))
      : body instanceof z.ZodDiscriminatedUnion
        ? body.options
        : [body];
  return bodies.map((variant) => {
    const parts = Object.fromEntries(
      Object.entries({ params, query, body: variant }).filter(([, part]) => part),
    );
    const whole = {
      ...z.toJSONSchema(z.object(parts), { io: 'input', unrepresentable: 'any' }),
      required: Object.keys(parts),
    };

    /** A valid request about a firm's records, with these fields added, and set if they have a value. */
    function request(firm: BusyFirm, changes: Record<string, unknown> = {}, given = whole, path = '') {
      if (changes[path] !== undefined) return changes[path];
      const schema = plain(given);
      const name = path.split('.').at(-1)!;
      if (name === 'clientId') return crypto.randomUUID();
      if (schema.format === 'uuid') return idFor(firm, endpoint, path);
      if (schema.items) return [request(firm, changes, schema.items, `${path}.0`)];
      if (!schema.properties) return usualValue(schema, name);
      const entries = Object.entries(schema.properties).flatMap(([key, child]) => {
        const inner = path ? `${path}.${key}` : key;
        const wanted =
          schema.required?.includes(key) ||
          inner === 'body.customerId' ||
          Object.keys(changes).some((changed) => `${changed}.`.startsWith(`${inner}.`));
        return wanted ? [[key, request(firm, changes, child, inner)]] : [];
      });
      const made = Object.fromEntries(entries);
      if (made.customer) delete made.customerId;
      return made;
    }
    return { fields: fieldsOf(whole), request };
  });
}

export const nameOf = ({ method, path }: Endpoint) => `${method} ${path}`;

export async function send(
  site: { url: string },
  endpoint: Endpoint,
  input,
  headers: Record<string, string>,
) {
  const body = endpoint.upload ? 'Name,Phone\nTest Customer,020 7946 0999\n' : JSON.stringify(input.body);
  const params = Object.fromEntries(
    Object.entries(input.params ?? {}).map(([key, value]) => [key, String(value).toWellFormed()]),
  );
  const reply = await fetch(site.url + pathOf(endpoint, { ...input, params }), {
    method: endpoint.method,
    headers: {
      ...headers,
      ...(body && { 'content-type': endpoint.upload ? 'application/octet-stream' : 'application/json' }),
    },
    body,
  });
  return { status: reply.status, text: await reply.text() };
}
