import type { ReactNode } from 'react';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { Dialog } from '../ui/Dialog';
import type { Form } from './form';

type Props<V> = {
  form: Form<V>;
  title: string;
  action?: string;
  danger?: boolean;
  size?: 'large';
  onClose: () => void;
  children: ReactNode;
};

export function FormDialog<V>({
  form,
  title,
  action = 'Save',
  danger,
  size,
  onClose,
  children,
}: Props<V>): ReactNode {
  return (
    <Dialog
      title={title}
      onClose={() => void form.mayLeave().then((may) => may && onClose())}
      actions={
        <Button
          label={action}
          size={size}
          tone={danger ? 'red' : 'ink'}
          onPress={form.submit}
          busy={form.submitting}
        />
      }
    >
      {children}
      {!!form.message && <Banner tone="red" title={form.message} />}
    </Dialog>
  );
}
