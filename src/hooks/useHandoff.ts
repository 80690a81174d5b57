/** Hands things to the clipboard and to other apps, and says so when that fails. */

import type { Listing } from '../../contract';
import { printAd, withDots } from '../rules/printedAd';
import { useServices } from './useServices';

export interface Handoff {
  copy(text: string): void;
  forward(listing: Listing): void;
  openLink(url: string): void;
  writeTo(address: string, subject: string): void;
}

export const useHandoff = (): Handoff => {
  const { device, prompts, settings } = useServices();
  const { otherApps, pasteboard } = device;
  const complain = (message: string) => (): void =>
    prompts.toast({ message, tone: 'error' });

  return {
    copy: text =>
      pasteboard
        .copy(text)
        .then(
          () => prompts.toast({ message: `Copied “${text}”`, tone: 'success' }),
          complain('That could not be copied.'),
        ),
    forward: listing => {
      const { title, price } = printAd(listing, settings.get().smartDisplay);
      otherApps
        .share({ title, message: withDots(title, price), url: listing.url })
        .catch(complain('The share sheet could not be opened.'));
    },
    openLink: url =>
      otherApps.openLink(url).catch(complain('No app could open that link.')),
    writeTo: (to, subject) =>
      otherApps
        .mail({ to, subject, body: '' })
        .catch(complain(`No mail app is set up. Write to ${to}.`)),
  };
};
