import { join } from '@cab/core/auth/schema';
import type { ReactNode } from 'react';
import { useForm } from '../../forms/form';
import { useParams } from '../../navigation/go';
import { useWrite } from '../../store/write';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { TextField } from '../../ui/TextField';
import { AppLinks } from './AppLinks';
import { AuthPage } from './AuthPage';

export function JoinScreen(): ReactNode {
  const [{ code = '' }] = useParams<'Join'>();
  return <Join key={code} code={code} />;
}

function Join({ code }: { code: string }): ReactNode {
  const [send] = useWrite(join);
  const form = useForm({
    schema: join.body,
    initial: { code },
    submit: (body, { clientId }) => send({ body }, { clientId }),
  });
  return (
    <AuthPage
      title="Join with invite code"
      lead="Your company’s office gives you the code. It has 8 letters and digits."
      after={!!code && <AppLinks code={code} />}
    >
      <TextField
        label="Invite code"
        {...form.text('code')}
        figure
        autoFocus={!code}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="go"
      />
      {!!form.message && <Banner tone="red" title={form.message} />}
      <Button label="Join" onPress={form.submit} busy={form.submitting} />
    </AuthPage>
  );
}
