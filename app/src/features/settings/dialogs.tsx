import { updateMe } from '@cab/core/auth/schema';
import { deleteCompany } from '@cab/core/companies/schema';
import type { ReactNode } from 'react';
import { useForm } from '../../forms/form';
import { FormDialog } from '../../forms/FormDialog';
import { useCompany, useMember } from '../../store/member';
import { useWrite } from '../../store/write';
import { Text } from '../../ui/Text';
import { TextField } from '../../ui/TextField';

export function NameDialog({ onClose }: { onClose: () => void }): ReactNode {
  const { name } = useMember();
  const [send] = useWrite(updateMe);
  const form = useForm({
    schema: updateMe.body,
    initial: { name },
    submit: (body) => send({ body }),
    onDone: onClose,
  });
  return (
    <FormDialog form={form} title="Change your name" onClose={onClose}>
      <TextField
        label="Your name"
        hint="A trip’s timeline shows it beside what you did."
        {...form.text('name')}
        autoComplete="name"
        autoCapitalize="words"
        autoFocus
      />
    </FormDialog>
  );
}

export function DeleteCompanyDialog({ onClose }: { onClose: () => void }): ReactNode {
  const { name } = useCompany();
  const [send] = useWrite(deleteCompany);
  const form = useForm({
    schema: deleteCompany.body,
    initial: { name: '' },
    submit: (body) => send({ body }, { timeoutMs: 120_000 }),
  });
  return (
    <FormDialog form={form} title="Delete the company?" action="Delete everything" danger onClose={onClose}>
      <Text>
        Every trip, route, driver, car and customer is removed for good, and everyone loses access at once.
        Export your data first if you may need it.
      </Text>
      <TextField
        label="Company name"
        hint={`Type “${name}” to confirm.`}
        {...form.text('name')}
        autoComplete="off"
        autoCorrect={false}
      />
    </FormDialog>
  );
}
