import { Fragment, type ReactNode } from 'react';
import { useGo } from '../../navigation/go';
import { useUnsent } from '../../store/outbox';
import { Rule } from '../../ui/layout';
import { ListRow } from '../../ui/ListRow';
import { UnsentStamp } from './UnsentStamp';

/** At the head of the list at this path: the changes to it that the server doesn't have. */
export function UnsentRows({ path }: { path: string }): ReactNode {
  const go = useGo();
  return useUnsent()
    .filter((write) => write.path.startsWith(path))
    .map((write) => (
      <Fragment key={write.clientId}>
        <Rule />
        <ListRow
          title={write.meta.title}
          trailing={<UnsentStamp write={write} />}
          chevron={false}
          onPress={() => go.to('Unsent')}
        />
      </Fragment>
    ));
}
