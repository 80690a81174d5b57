/** Ways to hand something to the reader's other apps, or to their fingertip. */

import type { Coordinates } from '../rules/distance';

export interface Pasteboard {
  copy(text: string): Promise<void>;
}

export interface Haptics {
  tick(): void;
}

export type HandoffResult = 'handed-over' | 'cancelled';

/** Each method rejects when no app can take the job. */
export interface OtherApps {
  share(item: {
    title: string;
    message: string;
    url: string;
  }): Promise<HandoffResult>;
  mail(letter: {
    to: string | null;
    subject: string;
    body: string;
  }): Promise<HandoffResult>;
  directions(place: Coordinates & { label: string }): Promise<void>;
  openLink(url: string): Promise<void>;
  /** This app's page in the system's settings, where permissions are changed. */
  openSettings(): Promise<void>;
}
