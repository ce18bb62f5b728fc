import { exportCompany } from '@cab/core/exports/schema';
import Download from 'lucide-react-native/icons/download';
import type { ReactNode } from 'react';
import { useCompany, useFormat } from '../../store/member';
import { ListRow } from '../../ui/ListRow';
import { useDownload } from './download';

/** For an owner's settings. */
export function ExportCompanyRow(): ReactNode {
  const [download, busy] = useDownload(exportCompany);
  const name = `${useCompany().name} ${useFormat().today()}`;
  return (
    <ListRow
      icon={Download}
      title="Export all data"
      detail={
        busy ? 'Downloading…' : 'Everything that your company has stored, as spreadsheets in one ZIP file'
      }
      chevron={false}
      onPress={() => busy || download({}, name)}
    />
  );
}
