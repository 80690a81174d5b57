/** The order form: the ad's words, then whatever its category asks for. */

import React, {
  type ReactElement,
  type ReactNode,
  useEffect,
  useRef,
} from 'react';
import { useWatch } from 'react-hook-form';
import { View } from 'react-native';
import type { Category } from '../../../contract';
import { MAX_TITLE_LENGTH } from '../../../contract/site';
import type { Editor } from '../../hooks/selling/useEditor';
import type { WordingField } from '../../rules/posting/steps';
import { countCharacters } from '../../rules/posting/wording';
import { FormTextField, SectionHead } from '../common';
import { SchemaField } from '../filters/SchemaField';

/** Far past every limit, so a long paste is counted and not cut, yet the draft can still be stored. */
const PASTE_LIMIT = { line: 5000, body: 300_000 };

interface DetailsStepProps extends Pick<Editor, 'form' | 'sought'> {
  category: Category;
  currency: string;
  scrollTo(field: View): void;
}

export const DetailsStep = ({
  form: { control, setFocus },
  sought,
  category,
  currency,
  scrollTo,
}: DetailsStepProps): ReactElement => {
  const title = useWatch({ control, name: 'title' });
  const soughtView = useRef<View>(null);

  useEffect(() => {
    if (sought && soughtView.current) {
      scrollTo(soughtView.current);
      setFocus(sought.field);
    }
  }, [scrollTo, setFocus, sought]);

  const findable = (name: WordingField, field: ReactNode): ReactElement => (
    <View
      key={name}
      ref={name === sought?.field ? soughtView : null}
      collapsable={false}
    >
      {field}
    </View>
  );

  return (
    <>
      <SectionHead title={category.name} />
      {findable(
        'title',
        <FormTextField
          control={control}
          name="title"
          label="Title"
          hint={`${countCharacters(title)} of ${MAX_TITLE_LENGTH} characters`}
          maxLength={PASTE_LIMIT.line}
        />,
      )}
      {category.hasPrice !== false &&
        findable(
          'price',
          <FormTextField
            control={control}
            name="price"
            label="Price"
            hint={`In whole ${currency}`}
            inputMode="numeric"
            maxLength={PASTE_LIMIT.line}
          />,
        )}
      {findable(
        'body',
        <FormTextField
          control={control}
          name="body"
          label="Description"
          multiline
          maxLength={PASTE_LIMIT.body}
        />,
      )}
      {findable(
        'locationText',
        <FormTextField
          control={control}
          name="locationText"
          label="Location"
          hint="A neighborhood or town. Readers will see it."
          maxLength={PASTE_LIMIT.line}
        />,
      )}
      {category.filterSchema.length > 0 && <SectionHead title="Particulars" />}
      {category.filterSchema.map(schema =>
        findable(
          `attributes.${schema.key}`,
          <SchemaField
            schema={schema}
            control={control}
            name={`attributes.${schema.key}`}
            noChoice="Not stated"
          />,
        ),
      )}
    </>
  );
};
