/** A new recovery code, for the one time that it is shown. */

import { useState } from 'react';
import { useStore } from 'zustand';
import { usePrompts } from '../usePrompts';
import { useServices } from '../useServices';
import { useCloudAccount } from './useCloud';

interface RecoveryCode {
  code: string | null;
  copied: boolean;
  copy(): void;
  confirmKept(): void;
  /** Asks first, since the code cannot be shown again. */
  dismiss(): void;
}

export const useRecoveryCode = (): RecoveryCode => {
  const { pasteboard } = useServices().device;
  const { freshCode } = useCloudAccount();
  const { ask, toast } = usePrompts();
  const code = useStore(freshCode).recoveryCode;
  const [copiedCode, setCopiedCode] = useState<string>();
  const confirmKept = (): void => freshCode.setState({ recoveryCode: null });

  return {
    code,
    copied: code === copiedCode,
    copy: () =>
      code &&
      pasteboard.copy(code).then(
        () => setCopiedCode(code),
        () => toast({ tone: 'error', message: 'Could not copy the code.' }),
      ),
    confirmKept,
    dismiss: async () => {
      const sure = await ask({
        title: 'Close without keeping the code?',
        message:
          'It is not shown again. While you know your password, you can make a new one in Settings.',
        cancelLabel: 'Show the code',
        confirmLabel: 'Close anyway',
      });
      if (sure) {
        confirmKept();
      }
    },
  };
};
