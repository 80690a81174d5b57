/** Whether a page introduces the pencil, as each does until the reader's first drawn mark. */

import { useState } from 'react';
import { useServices } from '../useServices';

/** It holds for the life of the page, so that the first ring does not make the columns jump. */
export const usePencilHint = (): boolean => {
  const { settings } = useServices();
  const [wanted] = useState(() => !settings.get().pencilHintSeen);
  return wanted;
};
