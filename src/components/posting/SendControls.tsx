/** The button that sends the proof, and whatever stands in its way. */

import React, { type ReactElement, useState } from 'react';
import { ScrollView } from 'react-native';
import { useArmed } from '../../hooks/selling/useArmed';
import { useDraftPhotos } from '../../hooks/selling/useDraftPhotos';
import type { Editor } from '../../hooks/selling/useEditor';
import type { DraftOutline } from '../../hooks/selling/useOpenDraft';
import type { Poster } from '../../hooks/selling/usePoster';
import { useTerms } from '../../hooks/selling/useTerms';
import { useOnline } from '../../hooks/useOnline';
import { useWindowShape } from '../../hooks/useWindowShape';
import { Button, ButtonRow, Notice, Sheet, Type } from '../common';
import { UploadNotice } from './UploadNotice';

interface SendControlsProps {
  draft: DraftOutline;
  editor: Editor;
  poster: Poster;
}

export const SendControls = ({
  draft,
  editor,
  poster,
}: SendControlsProps): ReactElement => {
  const online = useOnline();
  const armed = useArmed();
  const { height } = useWindowShape();
  const terms = useTerms();
  const photoControls = useDraftPhotos(draft.id);
  const [askingTerms, setAskingTerms] = useState(false);
  const [rechecking, setRechecking] = useState(false);

  const send = (): void => {
    setRechecking(draft.attempt !== null);
    editor.send();
  };
  const acceptAndSend = (): void => {
    setAskingTerms(false);
    terms.accept();
    send();
  };
  const label = (): string => {
    if (!editor.sending) {
      return draft.adId ? 'Save changes' : 'Post this ad';
    }
    return photoControls.photos.every(({ url }) => url)
      ? 'Sending…'
      : 'Waiting for photos…';
  };

  return (
    <>
      <ScrollView style={{ maxHeight: height / 3 }}>
        {!online && (
          <Notice
            tone="warning"
            message="You are offline. Send it when you are connected again."
          />
        )}
        {online && editor.failure && <Notice message={editor.failure} />}
        {editor.sending && rechecking && (
          <Notice
            tone="primary"
            message="First checking whether the site has it already. This can take half a minute."
          />
        )}
        <UploadNotice controls={photoControls} />
      </ScrollView>
      {poster.account ? (
        <Button
          label={label()}
          busy={editor.sending}
          disabled={!armed || !online || photoControls.failures.length > 0}
          onPress={terms.outstanding ? () => setAskingTerms(true) : send}
        />
      ) : (
        <Button
          label={poster.invitation}
          disabled={!online}
          onPress={poster.change}
        />
      )}
      <Sheet
        visible={askingTerms}
        title="Before your first ad"
        onClose={() => setAskingTerms(false)}
        footer={
          <ButtonRow>
            <Button
              look="outlined"
              role="link"
              label="Read the terms"
              onPress={terms.read}
            />
            <Button label="Accept and send" onPress={acceptAndSend} />
          </ButtonRow>
        }
      >
        <Type>
          Ads and photos sent from this app are public, and are covered by the
          terms of {terms.publisher}. You are asked only once.
        </Type>
      </Sheet>
    </>
  );
};
