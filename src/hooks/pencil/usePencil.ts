/** A pencil that marks the ads of a list. */

import type { FlashListRef } from '@shopify/flash-list';
import { type RefObject, useEffect, useMemo } from 'react';
import { useStore } from 'zustand';
import type { Listing } from '../../../contract';
import type { Point } from '../../rules/strokes/geometry';
import {
  createPencil,
  type Pencil,
  type PencilState,
} from '../../services/pencil/createPencil';
import { useMarking } from '../useMarking';

const MARK_OF = { circle: 'favorite', z: 'crossed' } as const;

const adAt = (
  list: FlashListRef<Listing>,
  { x, y }: Point,
): Listing | undefined =>
  list.props.data?.find((_, index) => {
    const cell = list.getLayout(index);
    return (
      cell &&
      y >= cell.y &&
      y < cell.y + cell.height &&
      x >= cell.x &&
      x < cell.x + cell.width
    );
  });

/** `margin` is the list's padding to the left of its first column. */
export const usePencil = (
  list: RefObject<FlashListRef<Listing> | null>,
  margin: number,
): Pencil => {
  const marking = useMarking();
  const pencil = useMemo(
    () =>
      createPencil({
        offset: () => list.current?.getAbsoluteLastScrollOffset() ?? 0,
        scrollTo: (offset, animated) =>
          list.current?.scrollToOffset({ offset, animated }),
        onShape: (shape, { x, y }) => {
          const listing =
            list.current &&
            adAt(list.current, {
              x: x - margin,
              y: y - list.current.getFirstItemOffset(),
            });
          if (listing) {
            marking.draw(listing, MARK_OF[shape]);
          }
        },
      }),
    [list, margin, marking],
  );
  useEffect(() => pencil.cancel, [pencil]);
  return pencil;
};

export const usePencilState = <K extends keyof PencilState>(
  pencil: Pencil,
  key: K,
): PencilState[K] => useStore(pencil.store, state => state[key]);
