import { requestCode, signIn as signInCall } from '@cab/core/auth/schema';
import { MINUTE, SECOND } from '@cab/core/time/calendar';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useForm, type Form } from '../../forms/form';
import { signIn } from '../../store/account';
import { useAppDispatch } from '../../store/hooks';
import { outcomeOf, useAction, useWrite } from '../../store/write';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { Row } from '../../ui/layout';
import { TextField } from '../../ui/TextField';
import { useNow } from '../../ui/timing';
import { AppLinks, inviteCodeIn } from './AppLinks';
import { AuthPage } from './AuthPage';

export function SignInScreen({ url }: { url: string | null }): ReactNode {
  const [{ email, sent }, setStep] = useState({ email: '', sent: false });
  return (
    <View role="main" style={{ flex: 1 }}>
      {sent ? (
        <CodeStep email={email} onBack={() => setStep({ email, sent: false })} />
      ) : (
        <EmailStep
          email={email}
          invite={inviteCodeIn(url)}
          onSent={(to) => setStep({ email: to, sent: true })}
        />
      )}
    </View>
  );
}

function EmailStep({
  email,
  invite,
  onSent,
}: {
  email: string;
  invite?: string;
  onSent: (email: string) => void;
}): ReactNode {
  const [send] = useWrite(requestCode);
  const form = useForm({
    schema: requestCode.body,
    initial: { email },
    submit: (body) => send({ body }),
    onDone: (): void => next(),
  });
  const next = (): void => onSent(form.values.email.trim());
  return (
    <AuthPage
      title="Sign in"
      lead={
        invite
          ? 'You have been invited to join a company. First, sign in with a code that we send to your email.'
          : 'We send a code to your email. If you are new, you then register a company or join one.'
      }
      after={invite && <AppLinks code={invite} />}
    >
      <TextField
        label="Email"
        {...form.text('email')}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        autoFocus={!invite}
      />
      <Trouble form={form} />
      <Button label="Send code" onPress={form.submit} busy={form.submitting} />
      {form.problem?.status === 429 && <Button label="I already have a code" kind="outline" onPress={next} />}
    </AuthPage>
  );
}

function CodeStep({ email, onBack }: { email: string; onBack: () => void }): ReactNode {
  const dispatch = useAppDispatch();
  const form = useForm({
    schema: signInCall.body,
    initial: { email, code: '' },
    submit: (body) => outcomeOf(dispatch(signIn(body.email, body.code))),
  });
  return (
    <AuthPage title="Check your email" lead={`We sent an 8-digit code to ${email}. It works for 10 minutes.`}>
      <TextField
        label="Code"
        {...form.text('code')}
        figure
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
      />
      <Trouble form={form} />
      <Button label="Sign in" onPress={form.submit} busy={form.submitting} />
      <Row wrap justify="space-between">
        <Resend email={email} />
        <Button label="Change email" kind="quiet" size="small" onPress={onBack} />
      </Row>
    </AuthPage>
  );
}

function Resend({ email }: { email: string }): ReactNode {
  const [send, sending] = useAction(requestCode);
  const now = useNow(SECOND);
  const [sentAt, setSentAt] = useState(now);
  const seconds = Math.ceil((sentAt + MINUTE - now) / SECOND);
  const resend = async (): Promise<void> => {
    const { status } = await send({ body: { email } }, { done: 'A new code is on its way.' });
    if (status === 'saved') setSentAt(Date.now());
  };
  return (
    <Button
      label={seconds > 0 ? `Resend in ${seconds} s` : 'Resend code'}
      kind="quiet"
      size="small"
      disabled={seconds > 0}
      busy={sending}
      onPress={resend}
    />
  );
}

function Trouble<V>({ form }: { form: Form<V> }): ReactNode {
  if (form.problem?.code === 'unreachable')
    return <Banner tone="red" title="Sign-in unavailable, retry" body={form.message} />;
  return !!form.message && <Banner tone="red" title={form.message} />;
}
