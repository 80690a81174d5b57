/** Buy and restore, or word that this build sells nothing. */

import React, { type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../config/theme';
import { useCheckout } from '../../hooks/useUnlock';
import { Button, ButtonRow, Notice } from '../common';

export const CheckoutButtons = (): ReactElement => {
  const checkout = useCheckout();
  if (!checkout) {
    return (
      <Notice
        tone="warning"
        message="Purchases are not available in this version of the app."
      />
    );
  }
  const { run, running, setback } = checkout;
  return (
    <View style={styles.checkout}>
      {setback && <Notice message={setback} />}
      <ButtonRow>
        <Button
          look="outlined"
          label="Restore purchase"
          busy={running === 'restore'}
          disabled={running !== null}
          onPress={() => run('restore')}
        />
        <Button
          label="Buy the unlock"
          busy={running === 'buy'}
          disabled={running !== null}
          onPress={() => run('buy')}
        />
      </ButtonRow>
    </View>
  );
};

const styles = StyleSheet.create({ checkout: { gap: space.xs } });
