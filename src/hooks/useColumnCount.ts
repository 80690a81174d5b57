/** How many columns fit across the page at the reader's text size. */

import { space } from '../config/theme';
import { useWindowShape } from './useWindowShape';

const AD_COLUMN_WIDTH = 170;

export const useColumnCount = (
  columnWidth: number,
  margin: number = 0,
): number => {
  const { width, textScale } = useWindowShape();
  return Math.max(1, Math.floor((width - margin) / (columnWidth * textScale)));
};

export const useAdColumnCount = (): number =>
  useColumnCount(AD_COLUMN_WIDTH, space.md);
