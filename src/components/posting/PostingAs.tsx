/** The ruled line that says whose name goes on the ad. */

import React, { type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { faces, size, space } from '../../config/theme';
import type { Poster } from '../../hooks/selling/usePoster';
import { Button, Rule, Type } from '../common';

interface PostingAsProps {
  poster: Poster;
  disabled: boolean;
}

export const PostingAs = ({
  poster: { account, fixed, change },
  disabled,
}: PostingAsProps): ReactElement => (
  <View>
    <Rule weight="double" />
    <View style={styles.line}>
      <Type as="aside" style={styles.words}>
        {account ? 'Posting as ' : 'No site account chosen yet'}
        <Type as="aside" style={styles.name}>
          {account?.email}
        </Type>
      </Type>
      {!fixed && (
        <Button
          look="plain"
          label={account ? 'Change' : 'Choose'}
          aria-label={account ? 'Change account' : 'Choose account'}
          disabled={disabled}
          onPress={change}
        />
      )}
    </View>
    <Rule weight="single" />
  </View>
);

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    minHeight: size.target,
  },
  words: { flexGrow: 1, maxWidth: '100%', paddingVertical: space.xs },
  name: { fontFamily: faces.bold },
});
