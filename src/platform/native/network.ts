/** Whether the device has a connection, from NetInfo. */

import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';
import type { Network } from '../surroundings';

// Left on, NetInfo polls a Google address to see whether the internet answers.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const network: Network = {
  watch: listener => {
    const stopListening = NetInfo.addEventListener(({ isConnected }) =>
      // Null means unknown, which is no reason to disable anything.
      listener(isConnected !== false),
    );
    // iOS does not report a change that happens in the background.
    const returning = AppState.addEventListener('change', state => {
      if (state === 'active') {
        NetInfo.refresh();
      }
    });
    return () => {
      stopListening();
      returning.remove();
    };
  },
};
