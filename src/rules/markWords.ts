/** Everything that the app says about each kind of mark. */

import type { MarkKind } from '../../contract';

export const MARK_WORDS = {
  favorite: {
    state: 'Favorite',
    make: 'Favorite',
    made: 'Added to Favorites',
    rubOut: 'Remove from Favorites',
    rubbedOut: 'Removed from Favorites',
    question: 'Undo this favorite?',
    already: 'is already circled',
  },
  crossed: {
    state: 'Crossed off',
    make: 'Cross off',
    made: 'Crossed off',
    rubOut: 'Undo cross-off',
    rubbedOut: 'No longer crossed off',
    question: 'Undo this cross-off?',
    already: 'is already crossed off',
  },
} as const satisfies Record<MarkKind, object>;

const KINDS: MarkKind[] = ['favorite', 'crossed'];

/** What can be done to an ad that holds this mark. */
export const markChoices = (
  held: MarkKind | 'none' = 'none',
): { name: MarkKind; label: string }[] =>
  KINDS.map(name => ({
    name,
    label: MARK_WORDS[name][name === held ? 'rubOut' : 'make'],
  }));
