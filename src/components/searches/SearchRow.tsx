/** One entry in the index of saved searches. */

import Ellipsis from 'lucide-react-native/icons/ellipsis';
import React, { type ReactElement } from 'react';
import { View } from 'react-native';
import type { SavedSearch } from '../../../contract';
import { size, space } from '../../config/theme';
import { useFailedRegionIds } from '../../hooks/searches/useSavedSearches';
import { useSearchActions } from '../../hooks/searches/useSearchActions';
import { makeStyles } from '../../hooks/useEdition';
import { useRegions } from '../../hooks/useRegions';
import { describeNewCount } from '../../rules/alerts/searchWords';
import { formatAgo } from '../../rules/times';
import {
  CountBadge,
  IconButton,
  SwipeRow,
  SwitchMark,
  Touchable,
  Type,
} from '../common';
import { TermsLines } from './TermsLines';

interface SearchRowProps {
  search: SavedSearch;
  now: number;
  onRun(): void;
  onMenu(): void;
}

export const SearchRow = ({
  search,
  now,
  onRun,
  onMenu,
}: SearchRowProps): ReactElement => {
  const styles = useStyles();
  const actions = useSearchActions();
  const { id, name, newCount, alertsOn, lastCheckedAt } = search;
  const unreached = useFailedRegionIds(id).map(useRegions().nameOf);

  return (
    <SwipeRow label="Delete" onSwipe={() => actions.remove(search)}>
      <View style={styles.entry}>
        <Touchable onPress={onRun} style={styles.words}>
          <View style={styles.headline}>
            <Type as="title" numberOfLines={3} style={styles.name}>
              {name}
            </Type>
            {newCount > 0 && <CountBadge label={describeNewCount(newCount)} />}
          </View>
          <TermsLines terms={search} />
          {unreached.length > 0 && (
            <Type as="aside" tone="pencil">
              {`${unreached.join(', ')} could not be reached.`}
            </Type>
          )}
          <Type as="dateline" tone="faded" style={styles.checked}>
            {lastCheckedAt
              ? `Checked ${formatAgo(lastCheckedAt, now)}`
              : 'Not checked yet'}
          </Type>
        </Touchable>
        <View style={styles.controls}>
          <Touchable
            role="switch"
            aria-label={`Alerts for ${name}`}
            aria-checked={alertsOn}
            onPress={() => actions.change(id, { alertsOn: !alertsOn })}
            style={styles.toggle}
          >
            <SwitchMark on={alertsOn} />
            <Type as="caption" tone={alertsOn ? 'primary' : 'faded'}>
              Alerts
            </Type>
          </Touchable>
          <IconButton
            icon={Ellipsis}
            label={`Options for ${name}`}
            onPress={onMenu}
          />
        </View>
      </View>
    </SwipeRow>
  );
};

const useStyles = makeStyles(colors => ({
  entry: {
    flexDirection: 'row',
    gap: space.md,
    marginHorizontal: space.md,
    borderBottomWidth: 1,
    borderColor: colors.hairline,
  },
  words: { flex: 1, paddingVertical: 12 },
  headline: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.sm,
  },
  name: { maxWidth: '100%', paddingTop: space.xs },
  checked: { marginTop: space.xs },
  controls: { alignItems: 'center', justifyContent: 'space-between' },
  toggle: {
    alignItems: 'center',
    gap: 2,
    minWidth: size.target,
    paddingTop: space.md,
  },
}));
