/** Chooses the account that an ad is posted as. */

import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import UserPlus from 'lucide-react-native/icons/user-plus';
import React, { type ReactElement } from 'react';
import { View } from 'react-native';
import type { Poster } from '../../hooks/selling/usePoster';
import { useSiteAccounts } from '../../hooks/selling/useSiteAccounts';
import { Button, MenuRow, Sheet } from '../common';

export const AccountChoiceSheet = ({
  poster,
}: {
  poster: Poster;
}): ReactElement => {
  const chosenId = poster.account?.id;
  return (
    <Sheet visible={poster.choosing} title="Post as" onClose={poster.cancel}>
      <View role="radiogroup" aria-label="Site account">
        {useSiteAccounts().map(({ id, email, displayName }) => (
          <MenuRow
            key={id}
            role="radio"
            aria-checked={id === chosenId}
            icon={id === chosenId ? CircleCheck : Circle}
            label={email}
            detail={displayName}
            onPress={() => poster.choose(id)}
          />
        ))}
      </View>
      <Button
        look="outlined"
        icon={UserPlus}
        label="Add another account"
        onPress={poster.add}
      />
    </Sheet>
  );
};
