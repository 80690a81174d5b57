/** Holds a value after it turns null, so that a sheet keeps its words while it slides away. */

import { useState } from 'react';

export const useLastPresent = <T>(value: T | null): T | null => {
  const [last, setLast] = useState(value);
  if (value !== null && value !== last) {
    setLast(value);
  }
  return value ?? last;
};
