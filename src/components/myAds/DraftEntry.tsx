/** A draft kept on this device. */

import React, { type ReactElement } from 'react';
import type { MyAdActions } from '../../hooks/selling/useMyAdActions';
import { formatAgo } from '../../rules/times';
import type { DraftPost } from '../../stores/selling/drafts';
import { Button } from '../common';
import { Entry } from './Entry';

interface DraftEntryProps {
  draft: DraftPost;
  owner: string | undefined;
  now: number;
  actions: MyAdActions;
}

const standingOf = (
  { attempt, adId, revisedAt }: DraftPost,
  now: number,
): string => {
  if (attempt) {
    return 'Sent, but not confirmed';
  }
  return adId ? 'Changes not sent' : `Saved ${formatAgo(revisedAt, now)}`;
};

export const DraftEntry = ({
  draft,
  owner,
  now,
  actions,
}: DraftEntryProps): ReactElement => {
  const title = draft.wording.title.trim() || 'Untitled';
  const resume = (): void => actions.resume(draft);
  return (
    <Entry
      title={title}
      price={null}
      photo={draft.photos[0]}
      state="draft"
      standing={standingOf(draft, now)}
      owner={owner}
      onOpen={resume}
    >
      <Button
        look="plain"
        label="Continue"
        aria-label={`Continue: ${title}`}
        onPress={resume}
      />
      <Button
        look="plain"
        destructive
        label="Discard"
        aria-label={`Discard: ${title}`}
        onPress={() => actions.discard(draft)}
      />
    </Entry>
  );
};
