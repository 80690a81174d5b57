/** The editor's current step. Going back, by any means, retraces the steps before it leaves. */

import {
  StackActions,
  useNavigation,
  usePreventRemove,
} from '@react-navigation/native';
import { takeWhile } from 'es-toolkit';
import { useState } from 'react';
import type { EditorStep } from '../../rules/posting/steps';

/** From a back button, and from iOS's swipe. */
const BACK_ACTIONS = ['GO_BACK', 'POP'];

interface EditorSteps {
  step: EditorStep;
  show(step: EditorStep): void;
  close(): void;
}

export const useEditorSteps = (
  first: EditorStep,
  held: boolean,
): EditorSteps => {
  const navigation = useNavigation();
  const [{ step, behind }, setPlace] = useState({
    step: first,
    behind: [] as EditorStep[],
  });

  const show = (next: EditorStep): void =>
    setPlace(place => ({
      step: next,
      // Back never leads to the proof, which is only reached through a check.
      behind: takeWhile(
        [...place.behind, place.step],
        each => each !== next && each !== 'Proof',
      ),
    }));

  const previous = behind[behind.length - 1];
  usePreventRemove(held || previous !== undefined, ({ data: { action } }) => {
    if (!BACK_ACTIONS.includes(action.type)) {
      navigation.dispatch(action);
    } else if (previous && !held) {
      show(previous);
    }
  });

  return {
    step,
    show,
    close: () => navigation.dispatch(StackActions.popToTop()),
  };
};
