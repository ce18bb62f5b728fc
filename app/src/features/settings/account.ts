import { deleteAccount } from '@cab/core/auth/schema';
import { signOut } from '../../store/account';
import { useAppDispatch } from '../../store/hooks';
import { useUnsent } from '../../store/outbox';
import { useAction } from '../../store/write';
import { useConfirm } from '../../ui/confirm';

/** Says first if the office's outbox is not empty. */
export function useSignOut(): () => Promise<void> {
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const unsent = useUnsent().length;
  return async () => {
    const question = {
      title: 'Sign out?',
      body: `${unsent} of your changes ${unsent === 1 ? 'is' : 'are'} not sent yet, and will wait on this device until you sign in here again.`,
      action: 'Sign out',
      cancel: 'Stay signed in',
    };
    if (unsent > 0 && !(await confirm(question))) return;
    await dispatch(signOut());
  };
}

/** Asks first. */
export function useDeleteAccount(): () => Promise<void> {
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const [send] = useAction(deleteAccount);
  return async () => {
    const agreed = await confirm({
      title: 'Delete your account?',
      body: 'Your email address and sign-ins are removed for good, and you leave your company. It keeps its own records of trips.',
      action: 'Delete account',
      danger: true,
    });
    if (agreed && (await send({})).status === 'saved') await dispatch(signOut());
  };
}
