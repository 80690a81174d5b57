/** Colours and style sheets for the current edition. */

import { mapValues } from 'es-toolkit';
import { useContext } from 'react';
import { StyleSheet, type TextStyle } from 'react-native';
import type { Palette } from '../config/theme';
import { type Edition, EditionContext } from '../contexts/EditionContext';

export const useEdition = (): Edition => useContext(EditionContext);

const scaleType = (style: TextStyle, scale: number): TextStyle => ({
  ...style,
  ...(style.fontSize && { fontSize: style.fontSize * scale }),
  ...(style.lineHeight && { lineHeight: style.lineHeight * scale }),
});

/** Returns a hook for a style sheet that is built once for each edition. */
export const makeStyles = <T extends StyleSheet.NamedStyles<T>>(
  build: (colors: Palette) => T,
): (() => T) => {
  const sheets = new WeakMap<Edition, T>();
  return function useStyles(): T {
    const edition = useEdition();
    let sheet = sheets.get(edition);
    if (!sheet) {
      const scaled = mapValues(build(edition.colors), style =>
        scaleType(style, edition.typeScale),
      );
      sheet = StyleSheet.create(scaled) as T;
      sheets.set(edition, sheet);
    }
    return sheet;
  };
};
