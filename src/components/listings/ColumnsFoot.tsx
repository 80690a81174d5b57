/** The line under the last ad. */

import React, { type ReactElement } from 'react';
import { View } from 'react-native';
import { space } from '../../config/theme';
import { makeStyles } from '../../hooks/useEdition';
import { Rule, Spinner, Type } from '../common';
import { COLUMN_INSET } from './AdBlock';

interface ColumnsFootProps {
  hasMore: boolean;
  /** A region has ads that could not be fetched. */
  cutShort: boolean;
}

export const ColumnsFoot = ({
  hasMore,
  cutShort,
}: ColumnsFootProps): ReactElement => {
  const styles = useStyles();
  return (
    <View style={styles.foot}>
      <Rule weight="double" />
      {hasMore ? (
        <Spinner label="Loading more ads" />
      ) : (
        <Type as="aside" tone="faded" centered>
          {cutShort ? 'That is all that has arrived.' : 'That is every ad.'}
        </Type>
      )}
    </View>
  );
};

const useStyles = makeStyles(colors => ({
  // Opaque, and as tall as the room left, so that the column rules end with the ads.
  foot: {
    flexGrow: 1,
    gap: space.md,
    paddingHorizontal: COLUMN_INSET,
    paddingBottom: space.xxl,
    backgroundColor: colors.paper,
  },
}));
