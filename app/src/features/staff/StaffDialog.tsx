import {
  removeStaff,
  renewStaffInvite,
  staffFields,
  updateStaff,
  type Role,
  type StaffMember,
} from '@cab/core/staff/schema';
import { useState, type ReactNode } from 'react';
import { useWrite, type Outcome } from '../../store/write';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { Segmented } from '../../ui/choices';
import { useConfirm } from '../../ui/confirm';
import { Dialog } from '../../ui/Dialog';
import { Fact } from '../../ui/Fact';
import { Field } from '../../ui/Field';
import { Rule } from '../../ui/layout';
import { Invite } from '../manage/Invite';
import { roleNames } from '../settings/wording';

type StaffRole = Exclude<Role, 'driver'>;

const roles = staffFields.shape.role.options.map((value) => ({ value, label: roleNames[value] }));
const powers = {
  owner: 'An owner can do everything, including removing staff and deleting the company.',
  dispatcher: 'A dispatcher can do everything but manage staff and the company.',
};

export function RoleField({
  value,
  onChange,
}: {
  value: StaffRole;
  onChange: (role: StaffRole) => void;
}): ReactNode {
  return (
    <Field label="Role" hint={powers[value]}>
      <Segmented label="Role" options={roles} value={value} onChange={onChange} />
    </Field>
  );
}

export function StaffDialog({ person, onClose }: { person: StaffMember; onClose: () => void }): ReactNode {
  const confirm = useConfirm();
  const [renew] = useWrite(renewStaffInvite);
  const [update] = useWrite(updateStaff);
  const [remove, removing] = useWrite(removeStaff);
  const [refusal, setRefusal] = useState<string>();
  const params = { id: person.id };

  const accepted = (outcome: Outcome<unknown>): boolean => {
    setRefusal(outcome.status === 'refused' ? outcome.problem.detail : undefined);
    return outcome.status !== 'refused';
  };
  const changeRole = async (role: StaffRole): Promise<void> => {
    const question = {
      title: `Change the role of ${person.name}?`,
      body: powers[role],
      action: `Make ${role}`,
    };
    if (role !== person.role && (await confirm(question))) accepted(await update({ params, body: { role } }));
  };
  const askToRemove = async (): Promise<void> => {
    const question = {
      title: `Remove ${person.name}?`,
      body: 'Their access ends at once. What they booked stays.',
      action: 'Remove',
      danger: true,
    };
    if ((await confirm(question)) && accepted(await remove({ params }))) onClose();
  };

  return (
    <Dialog
      title={person.name}
      onClose={onClose}
      actions={
        <Button label="Remove from staff" kind="outline" tone="red" busy={removing} onPress={askToRemove} />
      }
    >
      <Fact label="Email">{person.email}</Fact>
      {person.email === null && <Invite {...person} onRenew={() => renew({ params }).then(accepted)} />}
      <Rule />
      <RoleField
        value={person.role === 'owner' ? 'owner' : 'dispatcher'}
        onChange={(role) => void changeRole(role)}
      />
      {!!refusal && <Banner tone="red" title={refusal} />}
    </Dialog>
  );
}
