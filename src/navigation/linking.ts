/** Links reach the app from other apps and from its own notifications. */

import type { LinkingOptions } from '@react-navigation/native';
import { Linking } from 'react-native';
import type { AlertNotifier } from '../platform';
import { LINK_PREFIX } from '../rules/links';

type LinkSources = Pick<
  LinkingOptions<object>,
  'prefixes' | 'getInitialURL' | 'subscribe'
>;

export const linkingWith = (
  notifier: AlertNotifier,
): LinkSources & { enabled: true } => ({
  // Only screens that declare a path can be opened from outside.
  enabled: true,
  prefixes: [LINK_PREFIX],
  getInitialURL: async () =>
    (await notifier.launchLink()) ?? Linking.getInitialURL(),
  subscribe: open => {
    const links = Linking.addEventListener('url', ({ url }) => open(url));
    const stopTaps = notifier.onTap(open);
    return () => {
      links.remove();
      stopTaps();
    };
  },
});
