/** The index of sections, in one to three ruled columns. */

import React, { type ReactElement } from 'react';
import { View } from 'react-native';
import type { Category } from '../../../contract';
import { space } from '../../config/theme';
import { useColumnCount } from '../../hooks/useColumnCount';
import { makeStyles } from '../../hooks/useEdition';
import { dealIntoColumns, sectionsOf } from '../../rules/categories';
import { SectionIndex } from './SectionIndex';

const NARROWEST_COLUMN = 280;

interface SectionColumnsProps {
  categories: Category[];
  onOpen(categoryCode: string): void;
}

export const SectionColumns = ({
  categories,
  onOpen,
}: SectionColumnsProps): ReactElement => {
  const styles = useStyles();
  const columnCount = Math.min(useColumnCount(NARROWEST_COLUMN), 3);

  return (
    <View style={styles.columns}>
      {dealIntoColumns(sectionsOf(categories), columnCount).map(
        (sections, column) => (
          <View
            key={column}
            style={[styles.column, column > 0 && styles.ruled]}
          >
            {sections.map(section => (
              <SectionIndex
                key={section.head.code}
                {...section}
                folds={columnCount === 1}
                onOpen={onOpen}
              />
            ))}
          </View>
        ),
      )}
    </View>
  );
};

const useStyles = makeStyles(colors => ({
  columns: { flexDirection: 'row', marginTop: space.xs },
  column: { flex: 1, gap: space.sm, paddingHorizontal: space.md },
  ruled: { borderLeftWidth: 1, borderColor: colors.ink },
}));
