/** The clipboard and vibration, and dialogs that show what a phone would hand to another app. */

import type {
  HandoffResult,
  Haptics,
  OtherApps,
  Pasteboard,
} from '../../../src/platform';
import { showSystemDialog } from './systemDialog';

export const browserPasteboard: Pasteboard = {
  copy: text => navigator.clipboard.writeText(text),
};

export const browserHaptics: Haptics = {
  tick: () => {
    // Chromium refuses, and complains, until the page has been tapped.
    if (navigator.userActivation.hasBeenActive) {
      navigator.vibrate?.(10);
    }
  },
};

const handOver = async (
  app: string,
  ...lines: string[]
): Promise<HandoffResult> =>
  (await showSystemDialog(app, lines.join('\n'), ['Done', 'Cancel'])) === 'Done'
    ? 'handed-over'
    : 'cancelled';

const open = async (app: string, text: string): Promise<void> => {
  await showSystemDialog(app, text, ['Done']);
};

export const browserOtherApps: OtherApps = {
  share: ({ message, url }) => handOver('Share sheet', message, url),
  mail: ({ to, subject, body }) =>
    handOver('Mail app', `To: ${to ?? ''}`, `Subject: ${subject}`, '', body),
  directions: ({ label, lat, lon }) =>
    open('Maps app', `Directions to ${label} (${lat}, ${lon})`),
  openLink: async url => {
    window.open(url, '_blank', 'noopener');
  },
  openSettings: () =>
    open(
      'System settings',
      'In a browser, permissions are changed beside the address bar.',
    ),
};
