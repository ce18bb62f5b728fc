import type { Endpoint, Input } from '@cab/core/api/endpoint';
import Download from 'lucide-react-native/icons/download';
import type { ReactNode } from 'react';
import { Button, IconButton } from '../../ui/Button';
import { useTheme } from '../../ui/theme';
import { useDownload } from './download';

type Props<E extends Endpoint> = {
  list: E;
  /** The filters that the screen shows. */
  input: Input<E>;
  /** For the file, such as "drivers". */
  name: string;
};

/** For a screen's header: saves all of a list or report as CSV. */
export function ExportButton<E extends Endpoint>({ list, input, name }: Props<E>): ReactNode {
  const [download, busy] = useDownload(list);
  const shared = { icon: Download, label: 'Export', onPress: () => download(input, name) };
  return useTheme().desk ? (
    <Button {...shared} kind="outline" busy={busy} />
  ) : (
    <IconButton {...shared} disabled={busy} />
  );
}
