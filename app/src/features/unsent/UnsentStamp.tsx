import type { ReactNode } from 'react';
import type { Unsent } from '../../store/unsent';
import { Stamp, unsentStamp } from '../../ui/Stamp';

export function UnsentStamp({ write }: { write: Unsent }): ReactNode {
  return write.problem ? <Stamp label="Refused" tone="red" /> : <Stamp {...unsentStamp} />;
}
