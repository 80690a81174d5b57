/** What a notification says, and where a tap on it leads. */

import type { Notification } from '@notifee/react-native';
import { escape } from 'es-toolkit';
import type { AlertDetail } from '../alerts';

export const CHANNEL_ID = 'alerts';

/** Android reads the title and body as HTML. */
const asHtml = (text: string): string => escape(text).replace(/\n/g, '<br>');

export const notificationFor = (
  os: string,
  title: string,
  detail?: AlertDetail,
): Notification => {
  const literal = (text: string): string =>
    os === 'android' ? asHtml(text) : text;
  return {
    title: literal(title),
    ...(detail && {
      id: detail.id,
      body: literal(detail.body),
      data: { link: detail.link },
    }),
    android: {
      channelId: CHANNEL_ID,
      smallIcon: 'ic_notification',
      showTimestamp: true,
      // Without this, a tap does not open the app.
      pressAction: { id: 'default' },
    },
    ios: { sound: 'default' },
  };
};

export const linkOf = (notification?: Notification): string | null => {
  const link = notification?.data?.link;
  return typeof link === 'string' ? link : null;
};
