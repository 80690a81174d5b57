/** Chooses what a search covers: everything, a whole section or one category. */

import React, { type ReactElement } from 'react';
import {
  ALL_CATEGORIES,
  type Category,
  type SearchTerms,
} from '../../../contract';
import { useCategories } from '../../hooks/useCategories';
import { EVERY_CATEGORY_NAME } from '../../rules/alerts/searchWords';
import { sectionsOf } from '../../rules/categories';
import { ChoiceChips, LoadingLines, Notice, Sheet } from '../common';

interface CategorySheetProps {
  visible: boolean;
  terms: SearchTerms;
  /** Undefined is all categories. */
  onChoose(category: Category | undefined): void;
  onClose(): void;
}

export const CategorySheet = ({
  visible,
  terms,
  onChoose,
  onClose,
}: CategorySheetProps): ReactElement => {
  const { categories, failure, refresh } = useCategories(terms.regionIds);
  const choose = (code: string): void => {
    onChoose(categories?.find(category => category.code === code));
    onClose();
  };
  const groups = [
    {
      label: 'The whole paper',
      choices: [{ value: ALL_CATEGORIES, label: EVERY_CATEGORY_NAME }],
    },
    ...sectionsOf(categories ?? []).map(({ head, categories: beneath }) => ({
      label: head.name,
      choices: [
        { value: head.code, label: `All ${head.name.toLowerCase()}` },
        ...beneath.map(({ code, name }) => ({ value: code, label: name })),
      ],
    })),
  ];

  return (
    <Sheet visible={visible} title="Category" onClose={onClose}>
      {groups.map(group => (
        <ChoiceChips
          key={group.label}
          {...group}
          value={terms.categoryCode}
          onChange={choose}
        />
      ))}
      {failure && (
        <Notice message={failure} action={{ label: 'Retry', run: refresh }} />
      )}
      {!categories && !failure && <LoadingLines />}
    </Sheet>
  );
};
