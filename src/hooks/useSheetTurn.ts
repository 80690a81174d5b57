/** Gives sheets the screen one at a time, since iOS drops a modal presented while another is up or leaving. */

import { useCallback, useEffect, useId, useRef } from 'react';
import { create } from 'zustand';

const useTurns = create<{ waiting: string[]; onScreen: string | null }>(() => ({
  waiting: [],
  onScreen: null,
}));

interface SheetTurn {
  /** On screen, or on its way out. */
  mounted: boolean;
  shown: boolean;
  onHidden(): void;
}

/** The newest sheet goes first; one that it displaced comes back afterwards. */
export const useSheetTurn = (wanted: boolean): SheetTurn => {
  const id = useId();
  const next = useTurns(({ waiting }) => waiting[waiting.length - 1] === id);
  const vacant = useTurns(({ onScreen }) => onScreen === null);
  const mounted = useTurns(({ onScreen }) => onScreen === id);

  const onHidden = useCallback(() => {
    if (useTurns.getState().onScreen === id) {
      useTurns.setState({ onScreen: null });
    }
  }, [id]);
  useEffect(() => onHidden, [onHidden]);

  useEffect(() => {
    if (!wanted) {
      return;
    }
    useTurns.setState(({ waiting }) => ({ waiting: [...waiting, id] }));
    return () =>
      useTurns.setState(({ waiting }) => ({
        waiting: waiting.filter(other => other !== id),
      }));
  }, [id, wanted]);

  useEffect(() => {
    if (next && vacant) {
      useTurns.setState({ onScreen: id });
    }
  }, [id, next, vacant]);

  // A sheet that lost its turn before it appeared has no exit to wait for.
  const shown = mounted && next;
  const appeared = useRef(false);
  useEffect(() => {
    appeared.current = mounted && (shown || appeared.current);
    if (mounted && !appeared.current) {
      onHidden();
    }
  }, [mounted, onHidden, shown]);

  return { mounted, shown, onHidden };
};
