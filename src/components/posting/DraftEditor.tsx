/** The stepped posting form for one draft. */

import X from 'lucide-react-native/icons/x';
import React, { type ReactElement, useCallback, useRef } from 'react';
import { type ScrollView, StyleSheet, View } from 'react-native';
import { space } from '../../config/theme';
import { useEditor } from '../../hooks/selling/useEditor';
import type { DraftOutline } from '../../hooks/selling/useOpenDraft';
import { usePoster } from '../../hooks/selling/usePoster';
import { useRegions } from '../../hooks/useRegions';
import { useWindowShape } from '../../hooks/useWindowShape';
import { USUAL_CURRENCY } from '../../rules/posting/standing';
import type { Confirmation } from '../../services/posting/submission';
import { AccountChoiceSheet } from '../accounts/AccountChoiceSheet';
import {
  Button,
  IconButton,
  Notice,
  OfflineStamp,
  Page,
  PageBody,
  PageHead,
  PinnedBar,
  Type,
} from '../common';
import { CategoryStep } from './CategoryStep';
import { DetailsStep } from './DetailsStep';
import { PhotosStep } from './PhotosStep';
import { PostingAs } from './PostingAs';
import { ProofStep } from './ProofStep';
import { SendControls } from './SendControls';
import { StepTrail } from './StepTrail';

/** In points at the reader's text size. Any narrower and "Draft saved" would break the title. */
const NOTE_WIDTH = 310;

interface DraftEditorProps {
  draft: DraftOutline;
  onSent(confirmation: Confirmation): void;
}

export const DraftEditor = ({
  draft,
  onSent,
}: DraftEditorProps): ReactElement => {
  const editor = useEditor(draft, onSent);
  const { step, category, wording, sending } = editor;
  const poster = usePoster(draft);
  const currency =
    useRegions().regionOf(draft.regionId)?.currency ?? USUAL_CURRENCY;

  const body = useRef<ScrollView>(null);
  const sheet = useRef<View>(null);
  const scrollTo = useCallback((field: View) => {
    if (sheet.current) {
      field.measureLayout(sheet.current, (_x, y) =>
        body.current?.scrollTo({
          y: Math.max(0, y - space.xxl),
          animated: false,
        }),
      );
    }
  }, []);

  // On its side, a phone has no room for a bar between the field and the keyboard.
  const { short, width, textScale } = useWindowShape();
  const pinned = category !== null && !(short && step === 'Details');
  const onward = <Button label="Continue" onPress={editor.goOn} />;

  return (
    <Page pinnedBar={pinned}>
      <PageHead title={draft.adId ? 'Edit ad' : 'Post an ad'}>
        {draft.saved && width / textScale >= NOTE_WIDTH && (
          <Type as="smallAside" tone="faded">
            Draft saved
          </Type>
        )}
        <IconButton
          icon={X}
          label="Close the editor"
          disabled={sending}
          onPress={editor.close}
        />
      </PageHead>
      <PageBody key={step} ref={body}>
        <View ref={sheet} collapsable={false} style={styles.sheet}>
          <View>
            <StepTrail
              current={step}
              onStep={category && !sending ? editor.goTo : undefined}
            />
            <PostingAs poster={poster} disabled={sending} />
            <OfflineStamp />
          </View>
          {editor.objection && <Notice message={editor.objection} />}
          {step === 'Category' && (
            <CategoryStep regionId={draft.regionId} editor={editor} />
          )}
          {step === 'Details' && category && (
            <DetailsStep
              form={editor.form}
              sought={editor.sought}
              category={category}
              currency={currency}
              scrollTo={scrollTo}
            />
          )}
          {step === 'Photos' && <PhotosStep draftId={draft.id} />}
          {step === 'Proof' && category && wording && (
            <ProofStep
              draft={draft}
              editor={editor}
              category={category}
              wording={wording}
              currency={currency}
            />
          )}
          {category && !pinned && onward}
        </View>
      </PageBody>
      {pinned && (
        <PinnedBar>
          {step === 'Proof' ? (
            <SendControls draft={draft} editor={editor} poster={poster} />
          ) : (
            onward
          )}
        </PinnedBar>
      )}
      <AccountChoiceSheet poster={poster} />
    </Page>
  );
};

const styles = StyleSheet.create({ sheet: { gap: space.md } });
