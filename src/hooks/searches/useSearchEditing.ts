/** The form that edits a saved search. */

import { zodResolver } from '@hookform/resolvers/zod';
import { type Control, useForm } from 'react-hook-form';
import {
  ALL_CATEGORIES,
  type Category,
  type SavedSearch,
} from '../../../contract';
import {
  type NamedTerms,
  searchFormSchema,
} from '../../rules/alerts/searchWords';
import {
  filtersCarriedOver,
  sameTerms,
  termsOf,
} from '../../rules/alerts/terms';
import type { Refinement } from '../../rules/refinement';
import { usePrompts } from '../usePrompts';
import { useSearchActions } from './useSearchActions';

export interface SearchEditing {
  control: Control<NamedTerms>;
  draft: NamedTerms;
  setCategory(from: Category | undefined, to: Category | undefined): void;
  setRegions(regionIds: string[]): void;
  refine(refinement: Refinement): void;
  submit(): void;
  /** Asks first if anything was changed. */
  leave(): void;
}

export const useSearchEditing = (
  search: SavedSearch,
  onDone: () => void,
): SearchEditing => {
  const prompts = usePrompts();
  const actions = useSearchActions();
  const { control, handleSubmit, setValue, watch } = useForm<NamedTerms>({
    resolver: zodResolver(searchFormSchema),
    defaultValues: { ...termsOf(search), name: search.name },
  });
  const draft = watch();

  const mayLeave = async (): Promise<boolean> =>
    (draft.name === search.name && sameTerms(draft, search)) ||
    prompts.ask({
      title: 'Discard your changes?',
      message: `“${search.name}” will stay as it was.`,
      confirmLabel: 'Discard',
      cancelLabel: 'Keep editing',
      destructive: true,
    });

  return {
    control,
    draft,
    setCategory: (from, to) => {
      setValue('categoryCode', to?.code ?? ALL_CATEGORIES);
      setValue('filters', filtersCarriedOver(draft.filters, from, to));
    },
    setRegions: regionIds => setValue('regionIds', regionIds),
    refine: ({ query, filters }) => {
      setValue('query', query);
      setValue('filters', filters);
    },
    submit: handleSubmit(details => {
      actions.change(search.id, details);
      onDone();
    }),
    leave: async () => {
      if (await mayLeave()) {
        onDone();
      }
    },
  };
};
