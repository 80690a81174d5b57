/** Holds a draft open for as long as the editor is mounted. */

import { pick } from 'es-toolkit';
import { useLayoutEffect, useState } from 'react';
import { v4 as uuid } from 'uuid';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { type DraftPost, isWorthKeeping } from '../../stores/selling/drafts';
import { useLastPresent } from '../useLastPresent';
import { useServices } from '../useServices';

/** Leaves out whatever a keystroke changes, so typing does not draw the editor again. */
const OUTLINE = [
  'id',
  'accountId',
  'adId',
  'regionId',
  'category',
  'attempt',
] as const;

export type DraftOutline = Pick<DraftPost, (typeof OUTLINE)[number]> & {
  saved: boolean;
};

/** Without an id it begins a blank draft. */
export const useOpenDraft = (
  givenId: string | undefined,
): DraftOutline | null => {
  const {
    disk,
    prompts,
    selling: { drafts },
  } = useServices();
  const writeFailed = useStore(disk.health, health => health.writeFailed);
  const [id] = useState(() => givenId ?? uuid());
  useLayoutEffect(() => {
    const close = drafts.open(id);
    const asOpened = drafts.get(id)?.revision ?? 0;
    return () => {
      close();
      if ((drafts.get(id)?.revision ?? 0) > asOpened) {
        prompts.toast({ message: 'Your draft is in My Ads.' });
      }
    };
  }, [drafts, id, prompts]);
  return useLastPresent(
    useStore(
      drafts.store,
      useShallow(({ records }) => {
        const draft = records.get(id);
        return draft
          ? {
              ...pick(draft, OUTLINE),
              saved: isWorthKeeping(draft) && !writeFailed,
            }
          : null;
      }),
    ),
  );
};
