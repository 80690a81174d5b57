/** Chooses up to five regions to search together. */

import React, { type ReactElement, useState } from 'react';
import { MAX_REGIONS } from '../../../contract';
import { toggleRegion } from '../../rules/regions';
import { Button, Notice, Sheet } from '../common';
import { RegionChecklist } from './RegionChecklist';

export interface RegionSelection {
  regionIds: string[];
  onChange(regionIds: string[]): void;
}

interface RegionsSheetProps extends RegionSelection {
  visible: boolean;
  onClose(): void;
}

export const RegionsSheet = ({
  visible,
  regionIds,
  onChange,
  onClose,
}: RegionsSheetProps): ReactElement => {
  const [problem, setProblem] = useState<string>();
  const toggle = (id: string): void => {
    const result = toggleRegion(regionIds, id);
    onChange(result.regionIds);
    setProblem(result.problem);
  };
  const close = (): void => {
    setProblem(undefined);
    onClose();
  };

  return (
    <Sheet
      visible={visible}
      title={`Regions to search · ${regionIds.length} of ${MAX_REGIONS}`}
      onClose={close}
      footer={
        <>
          {problem && <Notice message={problem} />}
          <Button label="Done" onPress={close} />
        </>
      }
    >
      <RegionChecklist regionIds={regionIds} onToggle={toggle} />
    </Sheet>
  );
};
