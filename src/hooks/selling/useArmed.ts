/** False for a moment after mounting, so a double tap on the previous screen's button does not press this one. */

import { useEffect, useState } from 'react';

const DOUBLE_TAP_MS = 350;

export const useArmed = (): boolean => {
  const [armed, setArmed] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setArmed(true), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, []);
  return armed;
};
