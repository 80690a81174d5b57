/** The form for an ad's words. Every keystroke is saved to its draft. */

import { zodResolver } from '@hookform/resolvers/zod';
import { cloneDeep, isEqual, isUndefined, omitBy } from 'es-toolkit';
import { useEffect, useMemo } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import type { Category } from '../../../contract';
import {
  type TypedWording,
  type Wording,
  wordingSchemaFor,
} from '../../rules/posting/wording';
import { useServices } from '../useServices';

export type WordingForm = UseFormReturn<TypedWording, unknown, Wording>;

export const useWordingForm = (
  draftId: string,
  category: Category | null,
): WordingForm => {
  const { drafts } = useServices().selling;
  const form = useForm({
    defaultValues: cloneDeep(drafts.get(draftId)?.wording),
    resolver: useMemo(
      () => zodResolver(wordingSchemaFor(category)),
      [category],
    ),
    // The field in error may be on a step that is not mounted yet.
    shouldFocusError: false,
  });

  const { subscribe } = form;
  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ values }) => {
          const wording = {
            ...values,
            attributes: omitBy(values.attributes, isUndefined),
          };
          if (!isEqual(wording, drafts.get(draftId)?.wording)) {
            drafts.revise(draftId, { wording });
          }
        },
      }),
    [draftId, drafts, subscribe],
  );

  return form;
};
