/** Writes or edits an ad, then shows the site's receipt. */

import type { StaticScreenProps } from '@react-navigation/native';
import React, { type ReactElement, useState } from 'react';
import { SiteLoginSheet } from '../components/accounts/SiteLoginSheet';
import { DraftEditor } from '../components/posting/DraftEditor';
import { PostReceipt } from '../components/posting/PostReceipt';
import { useOpenDraft } from '../hooks/selling/useOpenDraft';
import type { Confirmation } from '../services/posting/submission';

export const PostEditorScreen = ({
  route,
}: StaticScreenProps<{ draftId: string } | undefined>): ReactElement => {
  const draft = useOpenDraft(route.params?.draftId);
  const [confirmation, setConfirmation] = useState<Confirmation | null>(null);
  return (
    <>
      {confirmation ? (
        <PostReceipt confirmation={confirmation} />
      ) : (
        draft && (
          <DraftEditor draft={draft} onSent={sent => setConfirmation(sent)} />
        )
      )}
      <SiteLoginSheet />
    </>
  );
};
