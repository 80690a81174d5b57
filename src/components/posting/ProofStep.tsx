/** The proof: the ad as it will be printed, in its column and in full. */

import React, { type ComponentProps, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Category } from '../../../contract';
import { space } from '../../config/theme';
import { useDraftPhotos } from '../../hooks/selling/useDraftPhotos';
import type { Editor } from '../../hooks/selling/useEditor';
import type { DraftOutline } from '../../hooks/selling/useOpenDraft';
import { useRegions } from '../../hooks/useRegions';
import { useSetting } from '../../hooks/useSettings';
import { useWindowShape } from '../../hooks/useWindowShape';
import { proofOf } from '../../rules/posting/proof';
import type { EditorStep } from '../../rules/posting/steps';
import type { Wording } from '../../rules/posting/wording';
import { printAd, withDots } from '../../rules/printedAd';
import { LeaderRow, Rule, Type } from '../common';
import { AdCopy } from '../listings/AdCopy';
import { ProofBox } from './ProofBox';
import { Thumbnail } from './Thumbnail';

const COLUMN_WIDTH = 200;
const PHOTO_EDGE = 76;

interface ProofStepProps {
  draft: DraftOutline;
  editor: Editor;
  category: Category;
  wording: Wording;
  currency: string;
}

export const ProofStep = ({
  draft,
  editor,
  category,
  wording,
  currency,
}: ProofStepProps): ReactElement => {
  const { photos } = useDraftPhotos(draft.id);
  const region = useRegions().nameOf(draft.regionId);
  const width = COLUMN_WIDTH * useWindowShape().textScale;
  const proof = proofOf(wording, category, {
    regionId: draft.regionId,
    currency,
  });
  const printed = printAd(proof, useSetting('smartDisplay'));
  const pencilTo = (
    step: EditorStep,
  ): Pick<
    ComponentProps<typeof ProofBox>,
    'editLabel' | 'disabled' | 'onEdit'
  > => ({
    editLabel: `Edit ${step.toLowerCase()}`,
    disabled: editor.sending,
    onEdit: () => editor.goTo(step),
  });

  return (
    <>
      <ProofBox
        title={withDots(region, category.name)}
        {...pencilTo('Category')}
      >
        <View style={[styles.column, { width }]}>
          <Rule />
          <View accessible style={styles.copy}>
            <AdCopy ad={printed} age="just now" />
          </View>
          <Rule />
        </View>
      </ProofBox>
      <ProofBox title="Photos" {...pencilTo('Photos')}>
        <View style={styles.photos}>
          {photos.map(photo => (
            <Thumbnail key={photo.id} photo={photo} edge={PHOTO_EDGE} />
          ))}
        </View>
        <Type as="aside" tone="faded">
          {photos.length === 0
            ? 'This ad runs without photos.'
            : `${photos.filter(({ url }) => url).length} of ${
                photos.length
              } uploaded`}
        </Type>
      </ProofBox>
      <ProofBox title="The ad in full" {...pencilTo('Details')}>
        <View>
          <Type as="title">{wording.title}</Type>
          {printed.price !== null && <Type as="title">{printed.price}</Type>}
        </View>
        <Type>{wording.body}</Type>
        <View>
          {proof.attributes.map(({ label, value }) => (
            <LeaderRow key={label} label={label}>
              <Type style={styles.value}>{value}</Type>
            </LeaderRow>
          ))}
        </View>
      </ProofBox>
    </>
  );
};

const styles = StyleSheet.create({
  column: { alignSelf: 'center', maxWidth: '100%' },
  copy: { gap: 2, paddingVertical: space.sm },
  photos: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  value: { flexShrink: 1, minWidth: 0 },
});
