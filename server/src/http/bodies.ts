import { limits } from '@cab/core/api/limits';
import { refusal } from '@cab/core/api/problem';
import type { FastifyInstance } from 'fastify';

function nestsDeeper(value: unknown, levels: number): boolean {
  if (typeof value !== 'object' || value === null) return false;
  return levels === 0 || Object.values(value).some((inner) => nestsDeeper(inner, levels - 1));
}

/** A body is JSON of bounded depth, or a file. */
export function readBodies(app: FastifyInstance): void {
  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.removeAllContentTypeParsers();
  app.addContentTypeParser('application/octet-stream', { parseAs: 'buffer' }, (_request, file, done) =>
    done(null, file),
  );
  app.addContentTypeParser<string>('application/json', { parseAs: 'string' }, (request, json, done) => {
    if (json === '') return done(null);
    void parseJson(request, json, (error, body) => {
      if (!nestsDeeper(body, limits.nesting)) return done(error, body);
      done(refusal(400, 'too_deep', `The request nests deeper than ${limits.nesting} levels.`));
    });
  });
}
