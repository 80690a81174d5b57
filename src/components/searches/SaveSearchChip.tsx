import React, { type ReactElement } from 'react';
import type { SearchTerms } from '../../../contract';
import { Chip } from '../common';

export const SaveSearchChip = (_: { terms: SearchTerms }): ReactElement => (
  <Chip label="Save search" />
);
