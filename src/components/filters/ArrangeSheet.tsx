/** The order of a page of ads, and how far away they may be. */

import React, { type ReactElement } from 'react';
import type { SearchTerms } from '../../../contract';
import { sortOrderSchema } from '../../../contract/site';
import { useArranging } from '../../hooks/hunting/useArranging';
import { useRegions } from '../../hooks/useRegions';
import { useUnits, useWhereabouts } from '../../hooks/useWhereabouts';
import { radiusChoices, SORT_NAMES } from '../../rules/arrangement';
import { type Coordinates, haversineKm } from '../../rules/distance';
import { Button, ChoiceChips, Notice, Sheet, Type } from '../common';

const SAME_PLACE_KM = 0.2;
const SORTS = sortOrderSchema.options.map(value => ({
  value,
  label: SORT_NAMES[value],
}));

interface ArrangeSheetProps {
  visible: boolean;
  terms: SearchTerms;
  onChangeTerms(terms: SearchTerms): void;
  onClose(): void;
}

export const ArrangeSheet = ({
  visible,
  terms,
  onChangeTerms,
  onClose,
}: ArrangeSheetProps): ReactElement => {
  const { arrangement, locating, change } = useArranging(terms, onChangeTerms);
  const { sort, radiusKm, origin } = arrangement;
  const units = useUnits();
  const { position, status } = useWhereabouts();
  const { regions = [] } = useRegions();

  const isOrigin = (place: Coordinates | null): boolean =>
    !!origin && !!place && haversineKm(origin, place) < SAME_PLACE_KM;
  const centre = regions.find(isOrigin);
  const elsewhere = centre
    ? `the middle of ${centre.name}`
    : 'where you set up this search';

  return (
    <Sheet
      visible={visible}
      title="Sort and distance"
      onClose={onClose}
      footer={<Button label="Done" busy={locating} onPress={onClose} />}
    >
      <ChoiceChips
        label="Put first"
        choices={SORTS}
        value={sort}
        onChange={value => change({ sort: value })}
      />
      <ChoiceChips
        label="Within"
        choices={radiusChoices(units, radiusKm)}
        value={radiusKm}
        onChange={value => change({ radiusKm: value })}
      />
      {origin && !isOrigin(position) ? (
        <Notice
          tone="primary"
          message={`${
            status === 'denied' ? 'Location is off. ' : ''
          }Distances are from ${elsewhere}.`}
          action={{
            label: 'Use my location',
            run: () => change({ origin: undefined }),
          }}
        />
      ) : (
        <Type as="hint" tone="faded">
          To measure distance, your position is sent to the site and kept with
          the search.
        </Type>
      )}
    </Sheet>
  );
};
