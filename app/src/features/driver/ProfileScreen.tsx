import LogOut from 'lucide-react-native/icons/log-out';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useCompany, useFormat, useMe, useMember } from '../../store/member';
import { Button } from '../../ui/Button';
import { Fact } from '../../ui/Fact';
import { Row, Stack } from '../../ui/layout';
import { ListRow } from '../../ui/ListRow';
import { PhoneLink } from '../../ui/PhoneLink';
import { Screen } from '../../ui/Screen';
import { Section } from '../../ui/Section';
import { Slip } from '../../ui/Slip';
import { Text } from '../../ui/Text';
import { useDeleteAccount } from '../settings/account';
import { Disclosure } from './setup/Disclosure';
import { useDriverSignOut } from './sign-out';

export function ProfileScreen(): ReactNode {
  const { user, driver, car } = useMe();
  const { name } = useMember();
  const company = useCompany();
  const format = useFormat();
  const [signOut, busy] = useDriverSignOut();
  const deleteAccount = useDeleteAccount();
  return (
    <Screen
      title="Profile"
      width="form"
      footer={
        <Button
          label="Sign out"
          icon={LogOut}
          kind="outline"
          busy={busy}
          onPress={signOut}
          style={{ minHeight: 56 }}
        />
      }
    >
      <Slip>
        <Stack gap={0}>
          <Text variant="title">{name}</Text>
          <Text tone="faint">{user.email}</Text>
        </Stack>
        <Fact label="Phone" figure>
          {driver && format.phone(driver.phone)}
        </Fact>
        <Fact label="Licence" figure>
          {driver?.licenceNo}
        </Fact>
        <Fact label="Car">{car ? [car.plate, car.model].filter(Boolean).join(' · ') : 'None yet'}</Fact>
        <Text variant="small" tone="faint">
          Ask the office to change these.
        </Text>
      </Slip>
      <Section title="Your office">
        <Slip style={{ paddingVertical: 8 }}>
          <Row wrap justify="space-between">
            <Text variant="strong" style={{ flexShrink: 1 }}>
              {company.name}
            </Text>
            <PhoneLink phone={company.phone} text={format.phone(company.phone)} name="the office" />
          </Row>
        </Slip>
      </Section>
      <Section title="Your location">
        <Disclosure />
      </Section>
      <Slip ruled>
        <ListRow icon={Trash} title="Delete account" tone="red" onPress={deleteAccount} />
      </Slip>
    </Screen>
  );
}
