import type { Preview } from '@cab/core/imports/schema';
import Download from 'lucide-react-native/icons/download';
import type { ReactNode } from 'react';
import { useServices } from '../../store/hooks';
import { useFormat } from '../../store/member';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { useToast } from '../../ui/toast';
import { fileNameOf, whyNotSaved } from '../exports/download';

export function RejectedRows({ preview, fileName }: { preview: Preview; fileName: string }): ReactNode {
  const { files } = useServices();
  const format = useFormat();
  const toast = useToast();
  const { rejectedCsv: text, counts } = preview;
  if (text === null) return null;
  const save = (): unknown =>
    files
      .save({
        fileName: fileNameOf(`${fileName.replace(/\.\w+$/, '')} rejected`, 'csv'),
        text,
        type: 'text/csv',
      })
      .catch((error: unknown) => toast(whyNotSaved(error), { tone: 'red' }));
  return (
    <Banner
      title={`${format.count(counts.rejected, 'row')} can’t be imported`}
      body="The download has each with its reason, to mend and import again."
      action={
        <Button label="Download rejected rows" icon={Download} kind="outline" size="small" onPress={save} />
      }
    />
  );
}
