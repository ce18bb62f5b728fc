import { HOUR, toInstant } from '@cab/core/time/calendar';
import { alertDriver } from '../alerts/raise.ts';
import type { Tx } from '../db/database.ts';
import { publishing } from '../live/work.ts';

const LONG_SHIFT_HOURS = 12;
const MOST_AT_ONCE = 2000;

/** Reminds each driver of every company, once a shift, that they may have forgotten to clock off. */
export async function remindOfLongShifts(tx: Tx, now: string): Promise<void> {
  const due = await tx
    .selectFrom('drivers')
    .select(['companyId', 'id'])
    .where('onDutySince', '<=', toInstant(Date.parse(now) - LONG_SHIFT_HOURS * HOUR))
    .where((is) => is('remindedAt', 'is', null).or('remindedAt', '<', is.ref('onDutySince')))
    .limit(MOST_AT_ONCE)
    .forNoKeyUpdate()
    .skipLocked()
    .execute();
  for (const { companyId, id } of due) {
    await tx
      .updateTable('drivers')
      .set({ remindedAt: now })
      .where((is) => is.and({ companyId, id }))
      .execute();
    await publishing({ tx, companyId, now }, (work) =>
      alertDriver(work, id, {
        type: 'long_shift',
        tripId: null,
        title: 'Still on duty?',
        body: `You have been on duty for ${LONG_SHIFT_HOURS} hours. Switch to Not Available to stop sharing your location.`,
      }),
    );
  }
}
