/** Has the screen reader speak a message when it appears or changes. */

import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

export const useAnnouncement = (message: string | null | undefined): void =>
  useEffect(() => {
    if (message) {
      AccessibilityInfo.announceForAccessibility(message);
    }
  }, [message]);
