/** Changes a saved search's name, words, category, regions and filters. */

import React, { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import type { SavedSearch } from '../../../contract';
import { useTermsInWords } from '../../hooks/searches/useSavedSearches';
import { useSearchEditing } from '../../hooks/searches/useSearchEditing';
import { withDots } from '../../rules/printedAd';
import { Button, FormTextField, MenuRow, Sheet } from '../common';
import { FilterSheet } from '../filters/FilterSheet';
import { RegionsSheet } from '../regions/RegionsSheet';
import { CategorySheet } from './CategorySheet';

type Part = 'Category' | 'Regions' | 'Filters';

interface EditSearchSheetProps {
  visible: boolean;
  search: SavedSearch;
  onClose(): void;
}

export const EditSearchSheet = ({
  visible,
  search,
  onClose,
}: EditSearchSheetProps): ReactElement => {
  const editing = useSearchEditing(search, onClose);
  const { control, draft } = editing;
  const { category, categoryName, regionNames, filters } =
    useTermsInWords(draft);
  const [part, setPart] = useState<Part | null>(null);

  const row = (label: Part, detail: string): ReactElement => (
    <MenuRow
      label={label}
      detail={detail}
      onward
      onPress={() => setPart(label)}
    />
  );
  const sheetOf = (label: Part): { visible: boolean; onClose(): void } => ({
    visible: visible && part === label,
    onClose: () => setPart(null),
  });

  return (
    <>
      <Sheet
        visible={visible}
        title="Edit search"
        onClose={editing.leave}
        footer={<Button label="Save changes" onPress={editing.submit} />}
      >
        <FormTextField control={control} name="name" label="Name" />
        <FormTextField
          control={control}
          name="query"
          label="Words"
          placeholder="Any"
          autoCapitalize="none"
          autoCorrect={false}
        />
        <View>
          {row('Category', categoryName)}
          {row('Regions', withDots(...regionNames))}
          {row('Filters', filters || 'None')}
        </View>
      </Sheet>
      <CategorySheet
        {...sheetOf('Category')}
        terms={draft}
        onChoose={chosen => editing.setCategory(category, chosen)}
      />
      <RegionsSheet
        {...sheetOf('Regions')}
        regionIds={draft.regionIds}
        onChange={editing.setRegions}
      />
      <FilterSheet
        {...sheetOf('Filters')}
        category={category}
        terms={draft}
        onApply={editing.refine}
      />
    </>
  );
};
