/** What a long press on an ad offers: the pencil's two marks, without drawing. */

import React, { type ReactElement } from 'react';
import { View } from 'react-native';
import type { Listing } from '../../../contract';
import { useStanding } from '../../hooks/hunting/useStanding';
import { useLastPresent } from '../../hooks/useLastPresent';
import { useMarking } from '../../hooks/useMarking';
import { useSetting } from '../../hooks/useSettings';
import { markChoices } from '../../rules/markWords';
import { printAd } from '../../rules/printedAd';
import { CrossOffIcon, MenuRow, RingIcon, Sheet } from '../common';

const ICONS = { favorite: RingIcon, crossed: CrossOffIcon };

interface AdMenuProps {
  /** Null closes the menu. */
  listing: Listing | null;
  onClose(): void;
}

export const AdMenu = ({
  listing,
  onClose,
}: AdMenuProps): ReactElement | null => {
  const ad = useLastPresent(listing);
  const marking = useMarking();
  const smart = useSetting('smartDisplay');
  const { kind = 'none' } = useStanding(ad);
  // The rows keep their words while the sheet slides away.
  const shownKind = useLastPresent(listing && kind);

  return (
    ad && (
      <Sheet
        visible={listing !== null}
        title={printAd(ad, smart).title}
        onClose={onClose}
      >
        <View>
          {markChoices(shownKind ?? 'none').map(({ name, label }) => (
            <MenuRow
              key={name}
              icon={ICONS[name]}
              label={label}
              onPress={() => {
                onClose();
                if (listing) {
                  marking.toggle(listing, name);
                }
              }}
            />
          ))}
        </View>
      </Sheet>
    )
  );
};
