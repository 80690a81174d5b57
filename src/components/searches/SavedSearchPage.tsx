/** A saved search's page of classifieds. Printing it is what marks its matches as seen. */

import React, { type ReactElement, useState } from 'react';
import type { SavedSearch, SearchTerms } from '../../../contract';
import { useNoteViewing } from '../../hooks/searches/useNoteViewing';
import { useSearchActions } from '../../hooks/searches/useSearchActions';
import { useSearchRun } from '../../hooks/searches/useSearchRun';
import { useOnline } from '../../hooks/useOnline';
import { describeNewCount } from '../../rules/alerts/searchWords';
import { Chip } from '../common';
import { ClassifiedsPage } from '../listings/ClassifiedsPage';
import { SaveSearchChip } from './SaveSearchChip';

export const SavedSearchPage = ({
  search,
}: {
  search: SavedSearch;
}): ReactElement => {
  const { terms, setTerms, altered, rerun } = useSearchRun(search);
  const actions = useSearchActions();
  const noteViewing = useNoteViewing(altered ? undefined : search);
  const [printedTerms, setPrintedTerms] = useState<SearchTerms>();
  const behind = useOnline() && printedTerms === terms && search.newCount > 0;

  return (
    <ClassifiedsPage
      title={search.name}
      terms={terms}
      onChangeTerms={setTerms}
      onPrinted={feed => {
        noteViewing(feed);
        setPrintedTerms(terms);
      }}
      saveChip={
        <>
          {altered && (
            <Chip
              label="Update search"
              onPress={() => actions.change(search.id, terms)}
            />
          )}
          {behind && !altered && (
            <Chip
              label={`Show ${describeNewCount(search.newCount)}`}
              onPress={rerun}
            />
          )}
          <SaveSearchChip terms={terms} search={altered ? undefined : search} />
        </>
      }
    />
  );
};
