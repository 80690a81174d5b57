/** Alerts through Notifee, woken by background fetch. */

import notifee, {
  AndroidImportance,
  AuthorizationStatus,
  EventType,
  type Event,
} from '@notifee/react-native';
import { Linking, Platform } from 'react-native';
import BackgroundFetch from 'react-native-background-fetch';
import {
  alertTitle,
  type AlertDetail,
  type AlertNotifier,
  type AlertPermission,
} from '../alerts';
import { createMarker } from './markers';
import { CHANNEL_ID, linkOf, notificationFor } from './notificationContent';
import { createTapRelay } from './tapRelay';
import { createWakeUps, type WakeCheck } from './wakeUps';

const wakeUps = createWakeUps(BackgroundFetch);
const taps = createTapRelay();

/** Android 13 and later say "denied" before they have asked, too. */
const asked = createMarker('notifications-asked');
const deniesUntilAsked = Platform.OS === 'android' && Platform.Version >= 33;

const permissionState = async (): Promise<AlertPermission> => {
  const { authorizationStatus } = await notifee.getNotificationSettings();
  const denied = authorizationStatus === AuthorizationStatus.DENIED;
  if (
    authorizationStatus === AuthorizationStatus.NOT_DETERMINED ||
    (denied && deniesUntilAsked && !(await asked.isSet()))
  ) {
    return 'not-asked';
  }
  if (denied || (await notifee.isChannelBlocked(CHANNEL_ID))) {
    return 'notifications-denied';
  }
  return (await BackgroundFetch.status()) === BackgroundFetch.STATUS_AVAILABLE
    ? 'granted'
    : 'background-denied';
};

const show = async (title: string, detail?: AlertDetail): Promise<void> => {
  await notifee.createChannel({
    id: CHANNEL_ID,
    name: 'Alerts',
    description: 'New matches for saved searches, and news of favorites',
    importance: AndroidImportance.DEFAULT,
    sound: 'default',
  });
  await notifee.displayNotification(
    notificationFor(Platform.OS, title, detail),
  );
};

/** Android keeps the last tap until it is read. iOS reports even the launching one as an event. */
const takeLaunchingTap = async (): Promise<string | null> =>
  Platform.OS === 'android'
    ? linkOf((await notifee.getInitialNotification())?.notification)
    : null;

const relayTap = async ({ type, detail }: Event): Promise<void> => {
  const link = linkOf(detail.notification);
  if (type === EventType.PRESS && link !== null) {
    taps.tap(link);
    await takeLaunchingTap();
  }
};

export const notifier: AlertNotifier = {
  schedule: wakeUps.schedule,
  onWake: wakeUps.onWake,
  notify: (searchName, count, detail) =>
    show(alertTitle(searchName, count), detail),
  announce: show,
  withdraw: id => notifee.cancelDisplayedNotification(id),
  permissionState,
  requestPermission: async () => {
    await notifee.requestPermission();
    await asked.set();
    return permissionState();
  },
  launchLink: async () => {
    const held = taps.take();
    return (await takeLaunchingTap()) ?? held;
  },
  onTap: taps.listen,
};

/** For the entry point to call at once: these events also arrive when no screen exists. */
export const registerBackgroundHandlers = (headlessCheck: WakeCheck): void => {
  notifee.onForegroundEvent(relayTap);
  notifee.onBackgroundEvent(relayTap);
  // After a background launch, iOS sends the link that opens the app as an event, before any screen is laid out.
  Linking.addEventListener('url', ({ url }) => taps.holdIfUnheard(url));
  BackgroundFetch.registerHeadlessTask(wakeUps.headlessTask(headlessCheck));
};
