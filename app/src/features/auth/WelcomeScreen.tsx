import Building from 'lucide-react-native/icons/building';
import KeyRound from 'lucide-react-native/icons/key-round';
import type { ReactNode } from 'react';
import { useGo } from '../../navigation/go';
import { useMe } from '../../store/member';
import { Button } from '../../ui/Button';
import { Row } from '../../ui/layout';
import { ListRow } from '../../ui/ListRow';
import { Slip } from '../../ui/Slip';
import { useDeleteAccount, useSignOut } from '../settings/account';
import { AuthPage } from './AuthPage';

export function WelcomeScreen(): ReactNode {
  const go = useGo();
  const signOut = useSignOut();
  const deleteAccount = useDeleteAccount();
  return (
    <AuthPage
      title="Welcome"
      lead={`${useMe().user.email} is not part of a company.`}
      after={
        <Row wrap justify="space-between">
          <Button label="Sign out" kind="quiet" onPress={signOut} />
          <Button label="Delete account" kind="quiet" tone="faint" onPress={deleteAccount} />
        </Row>
      }
    >
      <Slip ruled>
        <ListRow
          icon={Building}
          title="Register a company"
          detail="You run a firm, and can start booking at once."
          onPress={() => go.to('Register')}
        />
        <ListRow
          icon={KeyRound}
          title="Join with invite code"
          detail="You drive or dispatch for a firm that invited you."
          onPress={() => go.to('Join')}
        />
      </Slip>
    </AuthPage>
  );
}
