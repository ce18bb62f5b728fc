import { deleteAccount } from '@cab/core/auth/schema';
import { signOut } from '../../store/account';
import { useAppDispatch } from '../../store/hooks';
import { useAction } from '../../store/write';
import { useConfirm } from '../../ui/confirm';
import { useToast } from '../../ui/toast';

export function useSignOut(): () => Promise<void> {
  const dispatch = useAppDispatch();
  const toast = useToast();
  return () =>
    dispatch(signOut()).catch(() =>
      toast('You are still signed in: a browser can sign out only while it is online.', { tone: 'red' }),
    );
}

/** Asks first. */
export function useDeleteAccount(): () => Promise<void> {
  const confirm = useConfirm();
  const leave = useSignOut();
  const [send] = useAction(deleteAccount);
  return async () => {
    const agreed = await confirm({
      title: 'Delete your account?',
      body: 'Your email address and sign-ins are removed for good, and you leave your company. It keeps its own records of trips.',
      action: 'Delete account',
      danger: true,
    });
    if (agreed && (await send({})).status === 'saved') await leave();
  };
}
