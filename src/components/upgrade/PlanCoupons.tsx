/** The two editions side by side, as subscription coupons. */

import React, { type ReactElement } from 'react';
import { View } from 'react-native';
import { space } from '../../config/theme';
import { makeStyles } from '../../hooks/useEdition';
import { useUnlocked } from '../../hooks/useUnlock';
import { useWindowShape } from '../../hooks/useWindowShape';
import { tierOf } from '../../rules/limits';
import { Rule, Stamp, Type } from '../common';

const NARROWEST_COUPON = 136;

const allowance = (limit: number): string =>
  limit === Infinity ? 'Unlimited' : String(limit);

export const PlanCoupons = (): ReactElement => {
  const styles = useStyles();
  const current = useUnlocked();
  const flexBasis = NARROWEST_COUPON * useWindowShape().textScale;

  return (
    <View style={styles.coupons}>
      {[false, true].map(unlocked => {
        const { favorites, searches, alertIntervalHours } = tierOf(unlocked);
        const name = unlocked ? 'Unlocked' : 'Free';
        return (
          <View
            key={name}
            accessible
            style={[styles.coupon, unlocked && styles.clipOut, { flexBasis }]}
          >
            <Type as="title">{name}</Type>
            <Rule weight="double" />
            <Type as="smallText">{allowance(favorites)} favorites</Type>
            <Type as="smallText">{allowance(searches)} saved searches</Type>
            <Type as="smallText">
              Alerts every{' '}
              {alertIntervalHours === 1
                ? 'hour'
                : `${alertIntervalHours} hours`}
            </Type>
            {unlocked === current && <Stamp label="Yours" tone="success" />}
          </View>
        );
      })}
    </View>
  );
};

const useStyles = makeStyles(colors => ({
  coupons: { flexDirection: 'row', flexWrap: 'wrap', gap: 12 },
  coupon: {
    flexGrow: 1,
    flexShrink: 1,
    gap: space.sm,
    padding: 12,
    borderWidth: 1.5,
    borderColor: colors.hairline,
  },
  clipOut: {
    flexGrow: 2,
    borderStyle: 'dashed',
    borderColor: colors.ink,
    backgroundColor: colors.surface,
  },
}));
