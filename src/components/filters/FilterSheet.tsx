/** The filters of a search, drawn from its category's schema. */

import { zodResolver } from '@hookform/resolvers/zod';
import React, { type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import type { Category } from '../../../contract';
import { filterFieldsOf, type TypedFilters } from '../../rules/filters';
import {
  type Refinement,
  refinementFormSchema,
  typedRefinementOf,
  unrefined,
  UNWANTED_FIELD,
} from '../../rules/refinement';
import { Button, ButtonRow, FormTextField, Sheet } from '../common';
import { RangeField } from './RangeField';
import { SchemaField } from './SchemaField';

interface FilterSheetProps {
  visible: boolean;
  category: Category | undefined;
  terms: Refinement;
  onApply(refinement: Refinement): void;
  onClose(): void;
}

export const FilterSheet = ({
  visible,
  category,
  terms,
  onApply,
  onClose,
}: FilterSheetProps): ReactElement => {
  const fields = filterFieldsOf(category);
  // The form outlives the sheet, so closing it by accident loses nothing typed.
  const { control, handleSubmit, reset } = useForm<
    TypedFilters,
    unknown,
    Refinement
  >({
    // Built when needed: this renders with every page of ads.
    resolver: (...typed) =>
      zodResolver(refinementFormSchema(fields, terms))(...typed),
    values: typedRefinementOf(fields, terms),
  });

  const apply = (chosen: Refinement): void => {
    reset(typedRefinementOf(fields, chosen));
    onApply(chosen);
    onClose();
  };

  return (
    <Sheet
      visible={visible}
      title="Filters"
      onClose={onClose}
      footer={
        <ButtonRow>
          <Button
            look="outlined"
            label="Clear all"
            onPress={() => apply(unrefined(terms))}
          />
          <Button label="Apply" onPress={handleSubmit(apply)} />
        </ButtonRow>
      }
    >
      {fields.map(schema =>
        schema.type === 'range' ? (
          <RangeField key={schema.key} schema={schema} control={control} />
        ) : (
          <SchemaField
            key={schema.key}
            schema={schema}
            control={control}
            name={schema.key}
            noChoice="Any"
          />
        ),
      )}
      <FormTextField
        control={control}
        name={UNWANTED_FIELD.key}
        label={UNWANTED_FIELD.label}
        hint="Ads with any of these are left out. Put commas between them."
        placeholder="broken, for parts"
        autoCapitalize="none"
      />
    </Sheet>
  );
};
