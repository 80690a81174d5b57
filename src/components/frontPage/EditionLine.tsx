/** The Front Page's dateline, whose region opens the location picker. */

import ChevronDown from 'lucide-react-native/icons/chevron-down';
import React, { type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { size, space } from '../../config/theme';
import { useNow } from '../../hooks/useNow';
import { useRegions } from '../../hooks/useRegions';
import { useSetting } from '../../hooks/useSettings';
import { formatEditionDate } from '../../rules/times';
import { Glyph, Rule, Touchable, Type } from '../common';

export const EditionLine = ({
  onChangeEdition,
}: {
  onChangeEdition(): void;
}): ReactElement => {
  const name =
    useRegions().regionOf(useSetting('currentRegionId'))?.name ??
    'Your edition';
  return (
    <View>
      <Rule weight="double" />
      <View style={styles.line}>
        <Touchable
          aria-label={`${name}. Change edition`}
          onPress={onChangeEdition}
          style={styles.edition}
        >
          <Type as="dateline" style={styles.name}>
            {name}
          </Type>
          <Glyph icon={ChevronDown} size={14} strokeWidth={2.5} />
        </Touchable>
        <Type as="dateline" style={styles.date}>
          {formatEditionDate(useNow())}
        </Type>
      </View>
      <Rule weight="single" />
    </View>
  );
};

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: space.sm,
  },
  // A full-size target that overhangs the rules, so the line itself stays slim.
  edition: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    maxWidth: '100%',
    minHeight: size.target,
    marginVertical: -6,
  },
  name: { flexShrink: 1, paddingVertical: 14 },
  date: { paddingVertical: space.sm },
});
