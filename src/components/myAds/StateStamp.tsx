/** An ad's state, stamped in its colour. */

import React, { type ReactElement } from 'react';
import type { Tone } from '../../config/theme';
import type { AdState } from '../../rules/posting/standing';
import { Stamp } from '../common';

const TONES: Record<AdState, Tone> = {
  draft: 'faded',
  pending: 'warning',
  active: 'success',
  expired: 'pencil',
  deleted: 'faded',
  flagged: 'pencil',
};

export const StateStamp = ({ state }: { state: AdState }): ReactElement => (
  <Stamp label={state} tone={TONES[state]} />
);
