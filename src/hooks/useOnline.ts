/** Whether the device has a connection. */

import { useStore } from 'zustand';
import { useServices } from './useServices';

export const useOnline = (): boolean =>
  useStore(useServices().connectivity, state => state.online);
