/** The reply text that the reader keeps for reuse. */

import { useStore } from 'zustand';
import { useServices } from '../useServices';

export const useUsualReply = (): [
  usual: string,
  keep: (message: string) => void,
] => {
  const { habits } = useServices().replies;
  return [
    useStore(habits.store, state => state.usualMessage),
    usualMessage => habits.update({ usualMessage }),
  ];
};
