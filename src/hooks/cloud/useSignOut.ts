/** Signs out, after saying what becomes of the reader's things. */

import { countOf } from '../../rules/money';
import { describeFailure } from '../../services/http';
import { usePrompts } from '../usePrompts';
import { useServices } from '../useServices';
import { useBackToSettings } from './useBackToSettings';

const PUT_AWAY =
  'Your favorites, cross-offs and saved searches are put away until you sign in again.';

const unsentLine = (waiting: number): string =>
  `${countOf(
    waiting,
    'change has',
    'changes have',
  )} not been sent, and will wait on this device until then.`;

export const useSignOut = (): (() => Promise<void>) => {
  const { account, status } = useServices().cloud;
  const { ask, toast } = usePrompts();
  const leave = useBackToSettings();

  return async () => {
    const { waiting } = status.getState();
    const sure = await ask({
      title: 'Sign out?',
      message: waiting > 0 ? `${PUT_AWAY} ${unsentLine(waiting)}` : PUT_AWAY,
      confirmLabel: 'Sign out',
    });
    if (sure) {
      await account.signOut().then(
        () => leave('Signed out'),
        error => toast({ tone: 'error', message: describeFailure(error) }),
      );
    }
  };
};
