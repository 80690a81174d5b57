/** The publisher's terms, which are accepted once, before the first post. */

import { useServices } from '../useServices';
import { useSetting } from '../useSettings';

interface Terms {
  /** False where the publisher has none. */
  outstanding: boolean;
  publisher: string;
  read(): void;
  accept(): void;
}

export const useTerms = (): Terms => {
  const { device, environment, prompts, settings } = useServices();
  const { termsUrl = '', name = 'the publisher' } = environment.publisher;
  return {
    outstanding: useSetting('termsAcceptedAt') === null && termsUrl !== '',
    publisher: name,
    read: () =>
      device.otherApps.openLink(termsUrl).catch(() =>
        prompts.toast({
          tone: 'error',
          message: `The terms are at ${termsUrl}`,
        }),
      ),
    accept: () =>
      settings.update({ termsAcceptedAt: new Date().toISOString() }),
  };
};
