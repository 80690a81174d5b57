/** The filters of a search, drawn from its category's schema. */

import { zodResolver } from '@hookform/resolvers/zod';
import React, { type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import type { Category, Filters } from '../../../contract';
import {
  filterFieldsOf,
  filterFormSchema,
  type TypedFilters,
  typedFiltersOf,
} from '../../rules/filters';
import { Button, ButtonRow, Sheet } from '../common';
import { RangeField } from './RangeField';
import { SchemaField } from './SchemaField';

interface FilterSheetProps {
  visible: boolean;
  category: Category | undefined;
  filters: Filters;
  onApply(filters: Filters): void;
  onClose(): void;
}

export const FilterSheet = ({
  visible,
  category,
  filters,
  onApply,
  onClose,
}: FilterSheetProps): ReactElement => {
  const fields = filterFieldsOf(category);
  // The form outlives the sheet, so closing it by accident loses nothing typed.
  const { control, handleSubmit, reset } = useForm<
    TypedFilters,
    unknown,
    Filters
  >({
    resolver: zodResolver(filterFormSchema(fields)),
    values: typedFiltersOf(fields, filters),
  });

  const apply = (chosen: Filters): void => {
    reset(typedFiltersOf(fields, chosen));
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
          <Button look="outlined" label="Clear all" onPress={() => apply({})} />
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
    </Sheet>
  );
};
