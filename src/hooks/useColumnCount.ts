/** How many columns of ads fit across the page at the reader's text size. */

import { space } from '../config/theme';
import { useWindowShape } from './useWindowShape';

const COLUMN_WIDTH = 170;

export const useColumnCount = (): number => {
  const { width, textScale } = useWindowShape();
  return Math.max(
    1,
    Math.floor((width - space.md) / (COLUMN_WIDTH * textScale)),
  );
};
