/** The reader's private note on a favorite, in the pencil's red, and the sheet in which it is written. */

import PencilLine from 'lucide-react-native/icons/pencil-line';
import React, { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';
import { MAX_NOTE_LENGTH } from '../../../contract';
import { size, space } from '../../config/theme';
import { useNoteKeeping } from '../../hooks/reading/useNoteKeeping';
import { countOf } from '../../rules/money';
import { Button, Glyph, Sheet, TextField, Touchable, Type } from '../common';

interface MarginNoteProps {
  listingId: string;
  note: string | undefined;
}

const NoteField = ({ listingId, note }: MarginNoteProps): ReactElement => {
  const [typed, setTyped] = useState(note ?? '');
  const keep = useNoteKeeping(listingId);
  return (
    <TextField
      label="Note"
      hint="Only you see it, on each of your devices."
      error={
        typed.length >= MAX_NOTE_LENGTH
          ? `A note ends at ${countOf(MAX_NOTE_LENGTH, 'character')}.`
          : undefined
      }
      multiline
      autoFocus
      maxLength={MAX_NOTE_LENGTH}
      value={typed}
      onChangeText={text => {
        setTyped(text);
        keep(text);
      }}
    />
  );
};

export const MarginNote = ({
  listingId,
  note,
}: MarginNoteProps): ReactElement => {
  const [writing, setWriting] = useState(false);
  const close = (): void => setWriting(false);
  return (
    <>
      <Touchable
        aria-label={note && `Your note: ${note}. Edit`}
        onPress={() => setWriting(true)}
        style={styles.note}
      >
        <Glyph icon={PencilLine} tone="pencil" size={size.smallIcon} />
        <Type as="aside" tone="pencil" style={styles.words}>
          {note ?? 'Add a note'}
        </Type>
      </Touchable>
      <Sheet
        visible={writing}
        title="In the margin"
        onClose={close}
        footer={<Button label="Done" onPress={close} />}
      >
        <NoteField listingId={listingId} note={note} />
      </Sheet>
    </>
  );
};

const styles = StyleSheet.create({
  note: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    minHeight: size.target,
  },
  words: { flex: 1 },
});
