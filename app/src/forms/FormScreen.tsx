import { useNavigation, usePreventRemove } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useResumed } from '../store/unsent';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { Row, Stack } from '../ui/layout';
import { Screen } from '../ui/Screen';
import { useTheme } from '../ui/theme';
import type { Form } from './form';

type Props<V> = {
  form: Form<V>;
  title: string;
  action?: string;
  /** Shown by the button, where its coming and going moves no field. */
  notice?: ReactNode;
  children: ReactNode;
};

/** A form as a screen of its own. Leaving it by any way, Back included, asks before typing is lost. */
export function FormScreen<V>({ form, title, action = 'Save', notice, children }: Props<V>): ReactNode {
  const navigation = useNavigation();
  const { desk } = useTheme();
  const refusal = useResumed()?.problem;
  usePreventRemove(form.dirty, ({ data }) => {
    void form.mayLeave().then((may) => may && navigation.dispatch(data.action));
  });
  return (
    <Screen
      title={title}
      width="form"
      footer={
        <>
          {!!form.message && <Banner tone="red" title={form.message} />}
          {notice}
          <Row>
            <Button label={action} onPress={form.submit} busy={form.submitting} grow={!desk} />
            {desk && <Button label="Cancel" kind="quiet" onPress={() => navigation.goBack()} />}
          </Row>
        </>
      }
    >
      <Stack gap={16}>
        {refusal && <Banner title="This was refused when it was sent" body={refusal.detail} />}
        {children}
      </Stack>
    </Screen>
  );
}
