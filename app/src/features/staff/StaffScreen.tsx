import { inviteStaff, listStaff, staffFields } from '@cab/core/staff/schema';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useState, type ReactNode } from 'react';
import type { z } from 'zod';
import { useForm } from '../../forms/form';
import { FormDialog } from '../../forms/FormDialog';
import { useMember } from '../../store/member';
import { useRead } from '../../store/read';
import { useWrite } from '../../store/write';
import { Button } from '../../ui/Button';
import { ListRow } from '../../ui/ListRow';
import { Screen } from '../../ui/Screen';
import { Slip } from '../../ui/Slip';
import { Stamp } from '../../ui/Stamp';
import { EmptyState, Loaded } from '../../ui/states';
import { TextField } from '../../ui/TextField';
import { useTheme } from '../../ui/theme';
import { ExportButton } from '../exports/ExportButton';
import { roleNames } from '../settings/wording';
import { RoleField, StaffDialog } from './StaffDialog';

export function StaffScreen(): ReactNode {
  const self = useMember();
  const { desk } = useTheme();
  const read = useRead(listStaff, self.role === 'owner' ? {} : null);
  const [openId, setOpenId] = useState<string>();
  const open = read.data?.items.find(({ id }) => id === openId);
  const close = (): void => setOpenId(undefined);

  if (self.role !== 'owner') {
    return (
      <Screen title="Staff">
        <EmptyState
          drawing="cards"
          title="Only owners manage staff"
          body="Ask an owner to invite or remove someone."
        />
      </Screen>
    );
  }

  const invite = <Button label="Invite someone" icon={UserPlus} onPress={() => setOpenId('new')} />;
  return (
    <Screen
      title="Staff"
      width="form"
      actions={
        <>
          <ExportButton list={listStaff} input={{}} name="staff" />
          {desk && invite}
        </>
      }
      footer={!desk && invite}
    >
      <Loaded read={read}>
        {({ items }) => (
          <Slip ruled>
            {items.map(({ id, name, role, email }) => (
              <ListRow
                key={id}
                title={id === self.id ? `${name} (you)` : name}
                detail={[roleNames[role], email].filter(Boolean).join(' · ')}
                trailing={email === null && <Stamp label="Not joined" tone="amber" />}
                onPress={() => setOpenId(id)}
              />
            ))}
          </Slip>
        )}
      </Loaded>
      {openId === 'new' && <InviteDialog onInvited={setOpenId} onClose={close} />}
      {open && <StaffDialog person={open} onClose={close} />}
    </Screen>
  );
}

const blank: z.input<typeof staffFields> = { name: '', role: 'dispatcher' };

function InviteDialog({
  onInvited,
  onClose,
}: {
  onInvited: (id: string) => void;
  onClose: () => void;
}): ReactNode {
  const [send] = useWrite(inviteStaff);
  const form = useForm({
    schema: staffFields,
    initial: blank,
    submit: (body, { clientId }) => send({ body }, { clientId }),
    onDone: (outcome) => outcome.status === 'saved' && onInvited(outcome.data.id),
  });
  return (
    <FormDialog form={form} title="Invite someone" action="Make invite" onClose={onClose}>
      <TextField label="Name" {...form.text('name')} autoCapitalize="words" autoComplete="off" autoFocus />
      <RoleField {...form.choice('role')} />
    </FormDialog>
  );
}
