/** The search box under the masthead. It holds its own text, so typing redraws nothing else. */

import React, { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';
import { space } from '../../config/theme';
import { Gutter, SearchField } from '../common';

export const FrontPageSearch = ({
  onSearch,
}: {
  onSearch(query: string): void;
}): ReactElement => {
  const [typed, setTyped] = useState('');
  return (
    <Gutter style={styles.box}>
      <SearchField
        label="Search the classifieds"
        value={typed}
        onChangeText={setTyped}
        onSubmitEditing={() => onSearch(typed.trim())}
      />
    </Gutter>
  );
};

const styles = StyleSheet.create({
  box: { marginTop: 14, marginBottom: space.xs },
});
