/** Leads a draft through the editor's steps to the site, and back to whatever is wrong with it. */

import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { get } from 'react-hook-form';
import type { Category } from '../../../contract';
import {
  type EditorStep,
  type Objection,
  placeRejections,
  type WordingField,
  wordingFieldsOf,
} from '../../rules/posting/steps';
import type { Wording } from '../../rules/posting/wording';
import { describeFailure } from '../../services/http';
import type { Confirmation } from '../../services/posting/submission';
import { rejectionsIn } from '../../services/site';
import type { DraftPost } from '../../stores/selling/drafts';
import { useCategories } from '../useCategories';
import { useServices } from '../useServices';
import { useEditorSteps } from './useEditorSteps';
import type { DraftOutline } from './useOpenDraft';
import { useWordingForm, type WordingForm } from './useWordingForm';

export interface Editor {
  step: EditorStep;
  /** Null until one that the region offers is chosen. */
  category: Category | null;
  form: WordingForm;
  /** As the proof last showed it. The proof is reached only through a check. */
  wording: Wording | null;
  /** A new object each time the form should go to a field. */
  sought: { field: WordingField } | null;
  /** The site's objection to this step as a whole. */
  objection: string | undefined;
  sending: boolean;
  failure: string | null;
  revise(change: Partial<DraftPost>): void;
  chooseCategory(category: Category): void;
  /** Stops at Details while something there is wrong, unless it is headed for Category or Photos. */
  goTo(step: EditorStep): void;
  /** To the next step or, once the proof has been seen, straight back to it. */
  goOn(): void;
  send(): void;
  close(): void;
}

export const useEditor = (
  draft: DraftOutline,
  onSent: (confirmation: Confirmation) => void,
): Editor => {
  const { drafts, submit } = useServices().selling;
  const { categories } = useCategories([draft.regionId]);
  const category = categories
    ? categories.find(({ code }) => code === draft.category?.code) ?? null
    : draft.category;
  const form = useWordingForm(draft.id, category);
  const [wording, setWording] = useState<Wording | null>(null);
  const [sought, setSought] = useState<Editor['sought']>(null);
  const [objections, setObjections] = useState<Objection[]>([]);

  const sending = useMutation({
    mutationFn: (checked: Wording) => submit(draft.id, checked),
    onMutate: () => setObjections([]),
    onSuccess: onSent,
    onError: error =>
      category && raise(placeRejections(rejectionsIn(error), category)),
  });
  const steps = useEditorSteps(
    draft.category ? 'Details' : 'Category',
    sending.isPending,
  );
  const step = category ? steps.step : 'Category';

  const show = (next: EditorStep, field?: WordingField | null): void => {
    steps.show(next);
    setSought(field ? { field } : null);
  };

  const raise = (raised: Objection[]): void => {
    setObjections(raised);
    raised.forEach(
      ({ field, message }) => field && form.setError(field, { message }),
    );
    if (raised[0]) {
      show(raised[0].step, raised[0].field);
    }
  };

  const checkThenShow = (next: EditorStep): Promise<void> =>
    form.handleSubmit(
      checked => {
        if (next === 'Proof') {
          setWording(checked);
        }
        show(next);
      },
      errors =>
        show(
          'Details',
          category &&
            wordingFieldsOf(category).find(field => get(errors, field)),
        ),
    )();

  const revise: Editor['revise'] = change => drafts.revise(draft.id, change);
  const { error } = sending;

  return {
    step,
    category,
    form,
    wording,
    sought,
    objection: objections.find(each => each.step === step && !each.field)
      ?.message,
    sending: sending.isPending,
    failure:
      error && rejectionsIn(error).length === 0 ? describeFailure(error) : null,
    revise,
    chooseCategory: chosen => {
      if (chosen.code !== draft.category?.code) {
        revise({ category: chosen });
      }
      show('Details');
    },
    goTo: next => (next === 'Proof' ? checkThenShow(next) : show(next)),
    goOn: () =>
      step === 'Category'
        ? show('Details')
        : checkThenShow(step === 'Details' && !wording ? 'Photos' : 'Proof'),
    send: () => wording && sending.mutate(wording),
    close: steps.close,
  };
};
