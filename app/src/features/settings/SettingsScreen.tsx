import { updateMe } from '@cab/core/auth/schema';
import { thresholds } from '@cab/core/companies/schema';
import LogOut from 'lucide-react-native/icons/log-out';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import UserX from 'lucide-react-native/icons/user-x';
import { useState, type ReactNode } from 'react';
import { useGo } from '../../navigation/go';
import { useCompany, useFormat, useMe, useMember } from '../../store/member';
import { useAction } from '../../store/write';
import { Button } from '../../ui/Button';
import { Toggle } from '../../ui/choices';
import { Fact } from '../../ui/Fact';
import { Rule } from '../../ui/layout';
import { ListRow } from '../../ui/ListRow';
import { Screen } from '../../ui/Screen';
import { Section } from '../../ui/Section';
import { Slip } from '../../ui/Slip';
import { Text } from '../../ui/Text';
import { useDeleteAccount, useSignOut } from './account';
import { DeleteCompanyDialog, NameDialog } from './dialogs';
import { roleNames, thresholdWords, unitNames } from './wording';

export function SettingsScreen(): ReactNode {
  const { user } = useMe();
  const member = useMember();
  const signOut = useSignOut();
  const deleteAccount = useDeleteAccount();
  const [update] = useAction(updateMe);
  const [dialog, setDialog] = useState<'name' | 'deleteCompany'>();
  const close = (): void => setDialog(undefined);
  const owner = member.role === 'owner';

  return (
    <Screen title="Settings" width="form">
      <Section title="You">
        <Slip ruled>
          <ListRow
            title={member.name}
            detail={`${roleNames[member.role]} · ${user.email}`}
            onPress={() => setDialog('name')}
          />
          <ListRow icon={LogOut} title="Sign out" chevron={false} onPress={signOut} />
        </Slip>
      </Section>
      <Section title="Alerts">
        <Slip>
          <Toggle
            label="Mute routine alerts"
            hint="No banner or sound when a driver accepts, arrives, starts or ends. Problems still ring."
            value={member.muteRoutineAlerts}
            onChange={(muteRoutineAlerts) => void update({ body: { muteRoutineAlerts } })}
          />
        </Slip>
      </Section>
      <CompanySection editable={owner} />
      <Section title="Leaving">
        <Slip ruled>
          <ListRow icon={UserX} tone="red" title="Delete account" chevron={false} onPress={deleteAccount} />
          {owner && (
            <ListRow
              icon={Trash}
              tone="red"
              title="Delete company"
              chevron={false}
              onPress={() => setDialog('deleteCompany')}
            />
          )}
        </Slip>
      </Section>
      {dialog === 'name' && <NameDialog onClose={close} />}
      {dialog === 'deleteCompany' && <DeleteCompanyDialog onClose={close} />}
    </Screen>
  );
}

function CompanySection({ editable }: { editable: boolean }): ReactNode {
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
        {editable ? (
          <Button
            label="Edit company settings"
            kind="outline"
            icon={Pencil}
            onPress={() => go.to('CompanyForm')}
          />
        ) : (
          <Text variant="small" tone="faint">
            An owner can change these.
          </Text>
        )}
      </Slip>
    </Section>
  );
}
