/** Saves the search on the page, or shows that it is saved and opens its menu. */

import Check from 'lucide-react-native/icons/check';
import React, { type ReactElement, useState } from 'react';
import type { SavedSearch, SearchTerms } from '../../../contract';
import { useAlertInterval } from '../../hooks/searches/useAlertSettings';
import {
  useSavedAs,
  useTermsInWords,
} from '../../hooks/searches/useSavedSearches';
import { useSearchActions } from '../../hooks/searches/useSearchActions';
import { describeInterval, suggestName } from '../../rules/alerts/searchWords';
import { criteriaOf } from '../../rules/alerts/terms';
import { Chip, SwitchRow } from '../common';
import { NameSheet } from './NameSheet';
import { SearchMenu } from './SearchMenu';
import { TermsLines } from './TermsLines';

interface SaveSearchChipProps {
  terms: SearchTerms;
  /** Which search this is, where two are saved with the same terms. */
  search?: SavedSearch;
}

export const SaveSearchChip = ({
  terms,
  search,
}: SaveSearchChipProps): ReactElement => {
  const alike = useSavedAs(terms);
  const saved = search ?? alike;
  const { category } = useTermsInWords(terms);
  const { hours } = useAlertInterval();
  const actions = useSearchActions();
  const [sheet, setSheet] = useState<'name' | 'menu' | null>(null);
  const [alertsOn, setAlertsOn] = useState(true);
  const close = (): void => setSheet(null);

  return (
    <>
      <Chip
        label={saved ? 'Saved' : 'Save search'}
        aria-label={saved && `Saved as ${saved.name}`}
        icon={saved && Check}
        active={saved !== undefined}
        onPress={() => setSheet(saved ? 'menu' : 'name')}
      />
      <NameSheet
        key={criteriaOf(terms)}
        visible={sheet === 'name'}
        title="Save this search"
        name={suggestName(terms, category)}
        onSave={name => actions.save({ ...terms, name, alertsOn })}
        onClose={close}
      >
        <TermsLines terms={terms} />
        <SwitchRow
          label="Alert me to new ads"
          detail={`Checked every ${describeInterval(hours)}.`}
          value={alertsOn}
          onChange={setAlertsOn}
        />
      </NameSheet>
      <SearchMenu
        search={sheet === 'menu' ? saved : undefined}
        onClose={close}
      />
    </>
  );
};
