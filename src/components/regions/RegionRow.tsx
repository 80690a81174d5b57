/** One edition in the index: its name over its country, and a star. */

import Star from 'lucide-react-native/icons/star';
import React, { type ReactElement } from 'react';
import { View } from 'react-native';
import type { Region } from '../../../contract';
import { space } from '../../config/theme';
import { makeStyles } from '../../hooks/useEdition';
import { placeOf } from '../../rules/regions';
import { IconButton, Touchable, Type } from '../common';

interface RegionRowProps {
  region: Region;
  current: boolean;
  saved: boolean;
  onChoose(): void;
  onToggleSaved(): void;
}

export const RegionRow = ({
  region,
  current,
  saved,
  onChoose,
  onToggleSaved,
}: RegionRowProps): ReactElement => {
  const styles = useStyles();
  const place = placeOf(region) + (current ? ' · your edition' : '');
  return (
    <View style={[styles.row, current && styles.current]}>
      <Touchable
        aria-label={`${region.name}, ${place}`}
        onPress={onChoose}
        style={styles.names}
      >
        <Type>{region.name}</Type>
        <Type as="aside" tone="faded">
          {place}
        </Type>
      </Touchable>
      <IconButton
        role="checkbox"
        aria-checked={saved}
        icon={Star}
        filled={saved}
        label={`Save ${region.name}`}
        onPress={onToggleSaved}
      />
    </View>
  );
};

const useStyles = makeStyles(colors => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    borderBottomWidth: 1,
    borderColor: colors.hairline,
  },
  current: { backgroundColor: colors.primaryWash },
  names: { flex: 1, paddingHorizontal: space.sm, paddingVertical: 6 },
}));
