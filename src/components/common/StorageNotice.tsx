/** Says so, on every page, when the device would not store or return something. */

import React, { type ReactElement } from 'react';
import { useStorageTrouble } from '../../hooks/useStorageTrouble';
import { Gutter } from './Gutter';
import { Notice } from './Notice';

export const StorageNotice = (): ReactElement | null => {
  const trouble = useStorageTrouble();
  return (
    trouble && (
      <Gutter>
        <Notice {...trouble} />
      </Gutter>
    )
  );
};
