import { registerCompany } from '@cab/core/companies/schema';
import type { ReactNode } from 'react';
import { useForm } from '../../forms/form';
import { useServices } from '../../store/hooks';
import { useWrite } from '../../store/write';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { checkPhone, CompanyFields } from '../settings/CompanyFields';
import { regionOf } from '../settings/regions';
import { AuthPage } from './AuthPage';

export function RegisterScreen(): ReactNode {
  const { locale } = useServices();
  const [send] = useWrite(registerCompany);
  const form = useForm({
    schema: registerCompany.body,
    initial: { name: '', phone: '', ...regionOf(locale()) },
    check: checkPhone,
    submit: (body, { clientId }) => send({ body }, { clientId }),
  });
  return (
    <AuthPage title="Register a company" lead="You become its owner, and can change all of this later.">
      <CompanyFields form={form} />
      {!!form.message && <Banner tone="red" title={form.message} />}
      <Button label="Register" onPress={form.submit} busy={form.submitting} />
    </AuthPage>
  );
}
