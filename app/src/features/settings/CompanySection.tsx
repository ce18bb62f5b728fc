import { thresholds } from '@cab/core/companies/schema';
import Pencil from 'lucide-react-native/icons/pencil';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { useGo } from '../../navigation/go';
import { useCompany, useFormat } from '../../store/member';
import { Fact } from '../../ui/Fact';
import { Rule } from '../../ui/layout';
import { ListRow } from '../../ui/ListRow';
import { Section } from '../../ui/Section';
import { Slip } from '../../ui/Slip';
import { Text } from '../../ui/Text';
import { ExportCompanyRow } from '../exports/ExportCompanyRow';
import { thresholdWords, unitNames } from './wording';

export function CompanySection({ owner }: { owner: boolean }): ReactNode {
  const company = useCompany();
  const format = useFormat();
  const go = useGo();
  return (
    <Section title="Company">
      <Slip>
        <Text variant="heading">{company.name}</Text>
        <Fact label="Phone" figure>
          {format.phone(company.phone)}
        </Fact>
        <Fact label="Time zone">{company.timezone.replaceAll('_', ' ')}</Fact>
        <Fact label="Distances">{unitNames[company.distanceUnit]}</Fact>
        <Fact label="Currency" figure>
          {company.currency}
        </Fact>
        <Rule />
        {thresholds.keyof().options.map((name) => (
          <Fact key={name} label={thresholdWords[name].label} figure>{`${company[name]} min`}</Fact>
        ))}
      </Slip>
      {owner ? (
        <Slip ruled>
          <ListRow icon={Pencil} title="Edit company settings" onPress={() => go.to('CompanyForm')} />
          <ListRow icon={Users} title="Staff" onPress={() => go.to('Staff')} />
          <ExportCompanyRow />
        </Slip>
      ) : (
        <Text variant="small" tone="faint">
          An owner can change these.
        </Text>
      )}
    </Section>
  );
}
