/** Chooses the one region in which an ad runs. */

import React, { type ReactElement } from 'react';
import { Sheet } from '../common';
import { RegionChecklist } from '../regions/RegionChecklist';

interface RegionChoiceSheetProps {
  visible: boolean;
  regionId: string;
  onChoose(regionId: string): void;
  onClose(): void;
}

export const RegionChoiceSheet = ({
  visible,
  regionId,
  onChoose,
  onClose,
}: RegionChoiceSheetProps): ReactElement => (
  <Sheet visible={visible} title="Region" onClose={onClose}>
    <RegionChecklist
      single
      regionIds={[regionId]}
      onToggle={id => {
        onChoose(id);
        onClose();
      }}
    />
  </Sheet>
);
