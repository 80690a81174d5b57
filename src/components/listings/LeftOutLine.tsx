/** Says how many ads the page has left out, and why. */

import React, { type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { space } from '../../config/theme';
import type { WantedAds } from '../../hooks/hunting/useWantedAds';
import { countOf } from '../../rules/money';
import { withDots } from '../../rules/printedAd';
import { Rule, Type } from '../common';

export const LeftOutLine = ({
  leftOut: { unwanted, blocked },
}: Pick<WantedAds, 'leftOut'>): ReactElement | null =>
  unwanted + blocked === 0 ? null : (
    <>
      <Type as="smallAside" tone="faded" centered style={styles.line}>
        Left out:{' '}
        {withDots(
          unwanted > 0 && `${countOf(unwanted, 'ad')} with unwanted words`,
          blocked > 0 && `${countOf(blocked, 'ad')} from blocked posters`,
        )}
      </Type>
      <Rule weight="single" />
    </>
  );

const styles = StyleSheet.create({ line: { paddingVertical: space.xs } });
