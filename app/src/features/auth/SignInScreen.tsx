import { CODE_LIFE_MINUTES, requestCode, signIn as signInCall } from '@cab/core/auth/schema';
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
import { awaitedCode, type AwaitedCode } from './awaited-code';

type ResendProps = AwaitedCode & { onSent: (email: string) => void };

export function SignInScreen({ url }: { url: string | null }): ReactNode {
  const [{ email, sentAt }, setStep] = useState(() => awaitedCode.recall() ?? { email: '', sentAt: null });
  const onSent = (to: string): void => {
    const awaited = { email: to, sentAt: Date.now() };
    awaitedCode.keep(awaited);
    setStep(awaited);
  };
  const onBack = (): void => {
    awaitedCode.keep(null);
    setStep({ email, sentAt: null });
  };
  return (
    <View role="main" style={{ flex: 1 }}>
      {sentAt ? (
        <CodeStep email={email} sentAt={sentAt} onSent={onSent} onBack={onBack} />
      ) : (
        <EmailStep email={email} invite={inviteCodeIn(url)} onSent={onSent} />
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

function CodeStep({ email, sentAt, onSent, onBack }: ResendProps & { onBack: () => void }): ReactNode {
  const dispatch = useAppDispatch();
  const form = useForm({
    schema: signInCall.body,
    initial: { email, code: '' },
    submit: (body) => outcomeOf(dispatch(signIn(body.email, body.code))),
  });
  return (
    <AuthPage
      title="Check your email"
      lead={`We sent an 8-digit code to ${email}. It works for ${CODE_LIFE_MINUTES} minutes.`}
    >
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
        <Resend email={email} sentAt={sentAt} onSent={onSent} />
        <Button label="Change email" kind="quiet" size="small" onPress={onBack} />
      </Row>
    </AuthPage>
  );
}

function Resend({ email, sentAt, onSent }: ResendProps): ReactNode {
  const [send, sending] = useAction(requestCode);
  const now = Math.max(useNow(SECOND), sentAt);
  const seconds = Math.ceil((sentAt + MINUTE - now) / SECOND);
  const resend = async (): Promise<void> => {
    const { status } = await send({ body: { email } }, { done: 'A new code is on its way.' });
    if (status === 'saved') onSent(email);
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
