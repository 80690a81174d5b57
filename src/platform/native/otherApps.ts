/** The share sheet, mail, maps, the browser and Settings. */

import { Linking, Platform } from 'react-native';
import Share, { type ShareOptions } from 'react-native-share';
import type { HandoffResult, OtherApps } from '../handoff';
import { directionsLink, isSafeToOpen, mailtoLink } from './systemLinks';

const openShareSheet = async (item: ShareOptions): Promise<HandoffResult> => {
  const { success } = await Share.open({ ...item, failOnCancel: false });
  return success ? 'handed-over' : 'cancelled';
};

const requireSafe = (url: string): string => {
  if (!isSafeToOpen(url)) {
    throw new Error('That link is not a web, mail or phone address.');
  }
  return url;
};

export const otherApps: OtherApps = {
  // The share sheet would attach the file behind a file: address.
  share: async ({ title, message, url }) =>
    openShareSheet({ title, subject: title, message, url: requireSafe(url) }),

  mail: async letter => {
    const { to, subject, body: message } = letter;
    if (to === null) {
      return openShareSheet({ subject, message });
    }
    // Not the library's composer: on iOS it answers while still open, and a sheet closing beneath it freezes the app.
    await Linking.openURL(mailtoLink(letter));
    return 'handed-over';
  },

  directions: place => Linking.openURL(directionsLink(Platform.OS, place)),
  openLink: async url => Linking.openURL(requireSafe(url)),
  openSettings: () => Linking.openSettings(),
};
