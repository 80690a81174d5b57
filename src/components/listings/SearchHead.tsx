/** The title of a page of ads, which turns into its search box. */

import Search from 'lucide-react-native/icons/search';
import React, { type ReactElement, type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../config/theme';
import type { Refresh } from '../../hooks/useRefresh';
import { useWindowShape } from '../../hooks/useWindowShape';
import {
  Gutter,
  IconButton,
  PageHead,
  RefreshButton,
  SearchField,
} from '../common';

interface SearchHeadProps {
  title: string;
  query: string;
  chips: ReactNode;
  onSearch(query: string): void;
  refresh: Refresh;
}

export const SearchHead = ({
  title,
  query,
  chips,
  onSearch,
  refresh,
}: SearchHeadProps): ReactElement => {
  const [typed, setTyped] = useState<string | null>(null);
  const { short } = useWindowShape();
  const submit = (): void => {
    onSearch(typed?.trim() ?? query);
    setTyped(null);
  };

  return (
    <>
      {/* One tree both ways up, so that turning the phone keeps an open sheet open. */}
      <View style={short && styles.oneRow}>
        <View style={short && styles.half}>
          <PageHead title={title}>
            <RefreshButton {...refresh} />
            <IconButton
              icon={Search}
              label="Search"
              aria-expanded={typed !== null}
              onPress={() => setTyped(typed === null ? query : null)}
            />
          </PageHead>
        </View>
        <View style={short && styles.half}>{chips}</View>
      </View>
      {typed !== null && (
        <Gutter style={styles.search}>
          <SearchField
            label="Search these ads"
            autoFocus
            value={typed}
            onChangeText={setTyped}
            onSubmitEditing={submit}
            onClear={() => onSearch('')}
          />
        </Gutter>
      )}
    </>
  );
};

const styles = StyleSheet.create({
  oneRow: { flexDirection: 'row', alignItems: 'center' },
  half: { flex: 1 },
  search: { paddingBottom: space.sm },
});
