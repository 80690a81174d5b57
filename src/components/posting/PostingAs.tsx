/** The ruled line that says whose name goes on the ad. */

import React, { type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { faces, size, space } from '../../config/theme';
import type { Poster } from '../../hooks/selling/usePoster';
import { Button, RuledLine, Type } from '../common';

interface PostingAsProps {
  poster: Poster;
  disabled: boolean;
}

export const PostingAs = ({
  poster: { account, fixed, change },
  disabled,
}: PostingAsProps): ReactElement => (
  <RuledLine style={styles.line}>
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
  </RuledLine>
);

const styles = StyleSheet.create({
  line: { minHeight: size.target },
  words: { flexGrow: 1, maxWidth: '100%', paddingVertical: space.xs },
  name: { fontFamily: faces.bold },
});
