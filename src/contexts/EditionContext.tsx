/** The day or night edition, following the system. */

import React, {
  createContext,
  type ReactElement,
  type ReactNode,
  useMemo,
} from 'react';
import { useColorScheme } from 'react-native';
import { dayColors, nightColors, type Palette } from '../config/theme';

export interface Edition {
  night: boolean;
  colors: Palette;
  /** Enlargement that the renderer does not apply to text by itself. */
  typeScale: number;
}

export const EditionContext = createContext<Edition>({
  night: false,
  colors: dayColors,
  typeScale: 1,
});

interface EditionProviderProps {
  typeScale: number;
  children: ReactNode;
}

export const EditionProvider = ({
  typeScale,
  children,
}: EditionProviderProps): ReactElement => {
  const night = useColorScheme() === 'dark';
  const edition = useMemo(
    () => ({ night, colors: night ? nightColors : dayColors, typeScale }),
    [night, typeScale],
  );
  return <EditionContext value={edition}>{children}</EditionContext>;
};
