/** Says that photos are not uploaded and why, and offers to send those again. */

import React, { type ReactElement } from 'react';
import type { DraftPhotoControls } from '../../hooks/selling/useDraftPhotos';
import { useOnline } from '../../hooks/useOnline';
import { countOf } from '../../rules/money';
import { Notice } from '../common';

export const UploadNotice = ({
  controls: { failures, retryAll },
}: {
  controls: DraftPhotoControls;
}): ReactElement | null =>
  useOnline() && failures.length > 0 ? (
    <Notice
      message={`${countOf(
        failures.length,
        'photo is',
        'photos are',
      )} not uploaded. ${failures[0]}`}
      action={{ label: 'Retry', run: retryAll }}
    />
  ) : null;
