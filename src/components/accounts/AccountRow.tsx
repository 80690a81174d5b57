/** One line of the subscriber list. */

import UserRound from 'lucide-react-native/icons/user-round';
import React, { type ReactElement } from 'react';
import { View } from 'react-native';
import { radius, size, space } from '../../config/theme';
import { useAccountActions } from '../../hooks/selling/useAccountActions';
import type { SiteAccount } from '../../hooks/selling/useSiteAccounts';
import { makeStyles } from '../../hooks/useEdition';
import { Button, Glyph, Stamp, Type } from '../common';

export const AccountRow = ({
  account,
}: {
  account: SiteAccount;
}): ReactElement => {
  const styles = useStyles();
  const { makeDefault, remove } = useAccountActions();
  const { id, email, displayName, isDefault } = account;
  return (
    <View style={styles.row}>
      <View style={styles.portrait}>
        <Glyph icon={UserRound} />
      </View>
      <View style={styles.particulars}>
        <View accessible style={styles.names}>
          <Type as="title">{displayName || email}</Type>
          <Type as="aside" tone="faded">
            {email}
          </Type>
        </View>
        <View style={styles.controls}>
          {isDefault ? (
            <View style={styles.names}>
              <Stamp label="Default" tone="success" />
            </View>
          ) : (
            <Button
              look="plain"
              label="Make default"
              aria-label={`Make default: ${email}`}
              onPress={() => makeDefault(id)}
            />
          )}
          <Button
            look="plain"
            destructive
            label="Remove"
            aria-label={`Remove ${email}`}
            onPress={() => remove(account)}
          />
        </View>
      </View>
    </View>
  );
};

const useStyles = makeStyles(colors => ({
  row: {
    flexDirection: 'row',
    gap: space.sm,
    paddingBottom: space.xs,
    borderBottomWidth: 1,
    borderColor: colors.hairline,
  },
  portrait: {
    width: size.control,
    height: size.control,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.primaryWash,
  },
  particulars: { flex: 1 },
  names: { paddingLeft: space.sm },
  controls: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
}));
