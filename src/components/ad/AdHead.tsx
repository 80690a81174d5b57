/** The top row of an ad: back, "Show original", and the way to its neighbors. */

import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import React, { type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { size, space } from '../../config/theme';
import { useNeighbors, useTurnTo } from '../../hooks/reading/useNeighbors';
import {
  type Icon,
  IconButton,
  PageHead,
  SwitchMark,
  Touchable,
  Type,
} from '../common';

interface AdHeadProps {
  listingId: string;
  /** Null when there is no tidied text to switch from. */
  original: boolean | null;
  onShowOriginal(original: boolean): void;
}

export const AdHead = ({
  listingId,
  original,
  onShowOriginal,
}: AdHeadProps): ReactElement => {
  const { previousId, nextId } = useNeighbors(listingId);
  const turnTo = useTurnTo();
  const turner = (
    label: string,
    icon: Icon,
    id: string | undefined,
  ): ReactElement | null =>
    previousId || nextId ? (
      <IconButton
        icon={icon}
        label={label}
        disabled={!id}
        onPress={() => id && turnTo(id)}
      />
    ) : null;

  return (
    <PageHead>
      {original !== null && (
        <Touchable
          role="switch"
          aria-checked={original}
          onPress={() => onShowOriginal(!original)}
          style={styles.original}
        >
          <Type as="label" tone="primary" style={styles.label}>
            Show original
          </Type>
          <SwitchMark on={original} />
        </Touchable>
      )}
      {turner('Previous ad', ChevronUp, previousId)}
      {turner('Next ad', ChevronDown, nextId)}
    </PageHead>
  );
};

const styles = StyleSheet.create({
  original: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    minHeight: size.target,
    paddingHorizontal: 10,
  },
  label: { flexShrink: 1, textAlign: 'right' },
});
