/** Notifications as banners over the page. Coming back to the tab, or Alt+W, plays a background wake-up. */

import { millisecondsInHour } from 'date-fns/constants';
import type { AlertPermission } from '../../../src/platform';
import { LINK_PREFIX } from '../../../src/rules/links';
import {
  createRecordingNotifier,
  type NotifierCall,
  type RecordingNotifier,
} from '../../standIns/recordingNotifier';

const PERMISSION_KEY = 'notification-permission';
const STAY_MS = 8000;

const TRAY_STYLE = `position: fixed; inset: 8px 8px auto; z-index: 10000; display: grid; gap: 8px;
  max-width: 400px; margin: auto`;
const BANNER_STYLE = `display: grid; gap: 2px; padding: 12px 16px; border: 0; border-radius: 16px;
  background: #2c2c2e; color: white; box-shadow: 0 4px 16px #0006; cursor: pointer;
  font: 15px/1.3 system-ui; text-align: left; overflow-wrap: anywhere`;

const line = (tag: string, textContent: string): HTMLElement =>
  Object.assign(document.createElement(tag), { textContent });

/** In a browser, React Navigation takes its links from the history alone. */
const follow = (link: string): void => {
  const path = link.replace(LINK_PREFIX, '/');
  if (path !== window.location.pathname) {
    window.history.pushState(null, '', path);
    window.dispatchEvent(new PopStateEvent('popstate'));
  }
};

export const createBrowserNotifier = (): RecordingNotifier => {
  const tray = document.createElement('aside');
  tray.ariaLabel = 'Notifications';
  tray.style.cssText = TRAY_STYLE;
  const banners = new Map<string, HTMLElement>();
  let wakeUps: number | undefined;

  const show = (
    title: string,
    { id = title, body = '', link = '' } = {},
  ): void => {
    const banner = document.createElement('button');
    banner.style.cssText = BANNER_STYLE;
    banner.append(line('strong', title), line('span', body));
    banner.onclick = () => {
      banner.remove();
      if (link) {
        notifier.tap(link);
      }
    };
    banners.get(id)?.remove();
    banners.set(id, banner);
    tray.prepend(banner);
    document.body.append(tray);
    setTimeout(() => banner.remove(), STAY_MS);
  };

  const act = (call: NotifierCall): void => {
    switch (call.call) {
      case 'notify':
      case 'announce':
        return show(call.title, call.detail);
      case 'withdraw':
        return banners.get(call.id)?.remove();
      case 'requestPermission':
        return localStorage.setItem(PERMISSION_KEY, notifier.answer);
      case 'schedule':
        window.clearInterval(wakeUps);
        if (call.intervalHours > 0) {
          wakeUps = window.setInterval(
            () => notifier.wake(),
            call.intervalHours * millisecondsInHour,
          );
        }
    }
  };

  const notifier = createRecordingNotifier(act);
  notifier.permission =
    (localStorage.getItem(PERMISSION_KEY) as AlertPermission | null) ??
    'not-asked';
  notifier.onTap(follow);
  document.addEventListener('visibilitychange', () => {
    if (!document.hidden) {
      notifier.wake();
    }
  });
  window.addEventListener(
    'keydown',
    ({ altKey, code }) => altKey && code === 'KeyW' && notifier.wake(),
    { capture: true },
  );
  return notifier;
};
