/** The Front Page's dateline, whose region opens the location picker. */

import ChevronDown from 'lucide-react-native/icons/chevron-down';
import React, { type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { size, space } from '../../config/theme';
import { useNow } from '../../hooks/useNow';
import { useRegions } from '../../hooks/useRegions';
import { useSetting } from '../../hooks/useSettings';
import { formatEditionDate } from '../../rules/times';
import { Glyph, RuledLine, Touchable, Type } from '../common';

export const EditionLine = ({
  onChangeEdition,
}: {
  onChangeEdition(): void;
}): ReactElement => {
  const name =
    useRegions().regionOf(useSetting('currentRegionId'))?.name ??
    'Your edition';
  return (
    <RuledLine>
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
    </RuledLine>
  );
};

const styles = StyleSheet.create({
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
