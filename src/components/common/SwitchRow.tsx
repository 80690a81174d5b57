/** A row that turns something on or off. */

import React, { type ReactElement } from 'react';
import { MenuRow, type MenuRowProps } from './MenuRow';
import { SwitchMark } from './SwitchMark';

interface SwitchRowProps
  extends Pick<MenuRowProps, 'label' | 'detail' | 'icon' | 'disabled'> {
  value: boolean;
  onChange(value: boolean): void;
}

export const SwitchRow = ({
  value,
  onChange,
  ...row
}: SwitchRowProps): ReactElement => (
  <MenuRow
    {...row}
    role="switch"
    aria-checked={value}
    onPress={() => onChange(!value)}
  >
    <SwitchMark on={value} />
  </MenuRow>
);
