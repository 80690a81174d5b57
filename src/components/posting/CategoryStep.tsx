/** Where the ad will run: its region, and a category from that region's sections. */

import Check from 'lucide-react-native/icons/check';
import MapPin from 'lucide-react-native/icons/map-pin';
import React, { type ReactElement, useState } from 'react';
import type { Editor } from '../../hooks/selling/useEditor';
import { useCategories } from '../../hooks/useCategories';
import { useRegions } from '../../hooks/useRegions';
import { postableSections } from '../../rules/posting/postableSections';
import {
  FailureState,
  Glyph,
  LoadingLines,
  MenuRow,
  SearchField,
  Section,
  Type,
} from '../common';
import { RegionChoiceSheet } from './RegionChoiceSheet';

interface CategoryStepProps {
  regionId: string;
  editor: Editor;
}

export const CategoryStep = ({
  regionId,
  editor,
}: CategoryStepProps): ReactElement => {
  const [typed, setTyped] = useState('');
  const [choosingRegion, setChoosingRegion] = useState(false);
  const { categories, failure, refresh } = useCategories([regionId]);
  const sections = postableSections(categories ?? [], typed);

  return (
    <>
      <MenuRow
        icon={MapPin}
        label={useRegions().nameOf(regionId)}
        detail="The region where it will run"
        onward
        onPress={() => setChoosingRegion(true)}
      />
      {categories && (
        <SearchField
          label="Find a category"
          value={typed}
          onChangeText={setTyped}
        />
      )}
      {!categories &&
        (failure ? (
          <FailureState message={failure} onRetry={refresh} />
        ) : (
          <LoadingLines />
        ))}
      {categories && sections.length === 0 && (
        <Type as="aside" tone="faded" centered>
          No category matches “{typed.trim()}”. Try a broader word.
        </Type>
      )}
      {sections.map(section => (
        <Section key={section.head.code} title={section.head.name}>
          {section.categories.map(category => {
            const chosen = category.code === editor.category?.code;
            return (
              <MenuRow
                key={category.code}
                label={category.name}
                detail={chosen ? 'Chosen' : undefined}
                onward={!chosen}
                onPress={() => editor.chooseCategory(category)}
              >
                {chosen && <Glyph icon={Check} />}
              </MenuRow>
            );
          })}
        </Section>
      ))}
      <RegionChoiceSheet
        visible={choosingRegion}
        regionId={regionId}
        onChoose={chosenId => editor.revise({ regionId: chosenId })}
        onClose={() => setChoosingRegion(false)}
      />
    </>
  );
};
