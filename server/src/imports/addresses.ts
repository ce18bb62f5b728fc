import type { Company } from '@cab/core/companies/schema';
import type { Address } from '@cab/core/imports/schema';
import pLimit from 'p-limit';
import pMap from 'p-map';
import { chunksOf } from '../db/chunks.ts';
import { whereCompanyWorks } from '../places/company-centre.ts';
import { searchForCompany } from '../places/company-search.ts';
import type { Services } from '../services.ts';

export type AddressFinder = (company: Company, texts: string[]) => Promise<Address[]>;

const CONNECTIONS = 2;
const PER_TURN = 10;

/** All imports together use two connections, and take turns at them, so that a dispatcher's search never waits. */
export function addressFinder({ database, geo }: Services): AddressFinder {
  const inTurn = pLimit(CONNECTIONS);
  return async ({ id: companyId, country }, texts) => {
    if (texts.length === 0) return [];
    const near = await database.inCompany(companyId, (tx) => whereCompanyWorks({ tx, companyId }, country));
    const lookUp = (some: string[]): Promise<Address[]> =>
      database.inCompany(companyId, async (tx) => {
        const found = [];
        for (const text of some)
          found.push({ text, places: await searchForCompany({ tx, companyId }, geo, { q: text, near }) });
        return found;
      });
    const turns = chunksOf(texts, PER_TURN);
    return (await pMap(turns, (some) => inTurn(lookUp, some), { concurrency: CONNECTIONS })).flat();
  };
}
