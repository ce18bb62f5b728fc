import { updateMe } from '@cab/core/auth/schema';
import LogOut from 'lucide-react-native/icons/log-out';
import Trash from 'lucide-react-native/icons/trash';
import User from 'lucide-react-native/icons/user';
import UserX from 'lucide-react-native/icons/user-x';
import { useState, type ReactNode } from 'react';
import { useMe, useMember } from '../../store/member';
import { useAction } from '../../store/write';
import { Toggle } from '../../ui/choices';
import { Stack } from '../../ui/layout';
import { ListRow } from '../../ui/ListRow';
import { Screen } from '../../ui/Screen';
import { Section } from '../../ui/Section';
import { Slip } from '../../ui/Slip';
import { useTheme } from '../../ui/theme';
import { AllowNotifications } from '../alerts/AllowNotifications';
import { useDeleteAccount, useSignOut } from './account';
import { CompanySection } from './CompanySection';
import { DeleteCompanyDialog, NameDialog } from './dialogs';
import { roleNames } from './wording';

export function SettingsScreen(): ReactNode {
  const { user } = useMe();
  const member = useMember();
  const { desk } = useTheme();
  const signOut = useSignOut();
  const deleteAccount = useDeleteAccount();
  const [update] = useAction(updateMe);
  const [dialog, setDialog] = useState<'name' | 'deleteCompany'>();
  const close = (): void => setDialog(undefined);
  const owner = member.role === 'owner';

  const leaving = (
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
  );

  return (
    <Screen title="Settings">
      <Stack gap={20} style={desk && { flexDirection: 'row' }}>
        <Stack gap={20} grow={desk}>
          <Section title="You">
            <Slip ruled>
              <ListRow
                icon={User}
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
              <AllowNotifications />
            </Slip>
          </Section>
          {desk && leaving}
        </Stack>
        <Stack gap={20} grow={desk}>
          <CompanySection owner={owner} />
          {!desk && leaving}
        </Stack>
      </Stack>
      {dialog === 'name' && <NameDialog onClose={close} />}
      {dialog === 'deleteCompany' && <DeleteCompanyDialog onClose={close} />}
    </Screen>
  );
}
