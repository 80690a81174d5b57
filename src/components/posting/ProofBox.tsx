/** One ruled box of the proof, with a pencil that leads back to where it was written. */

import Pencil from 'lucide-react-native/icons/pencil';
import React, { type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { space } from '../../config/theme';
import { makeStyles } from '../../hooks/useEdition';
import { IconButton, Type } from '../common';

interface ProofBoxProps {
  title: string;
  editLabel: string;
  disabled: boolean;
  onEdit(): void;
  children: ReactNode;
}

export const ProofBox = ({
  title,
  editLabel,
  disabled,
  onEdit,
  children,
}: ProofBoxProps): ReactElement => {
  const styles = useStyles();
  return (
    <View style={styles.box}>
      <View style={styles.head}>
        <Type as="dateline" role="heading" style={styles.title}>
          {title}
        </Type>
        <IconButton
          icon={Pencil}
          label={editLabel}
          disabled={disabled}
          onPress={onEdit}
        />
      </View>
      <View style={styles.content}>{children}</View>
    </View>
  );
};

const useStyles = makeStyles(colors => ({
  box: { borderWidth: 1, borderColor: colors.ink },
  head: { flexDirection: 'row', alignItems: 'center', paddingLeft: 12 },
  title: { flex: 1 },
  content: { gap: space.sm, paddingHorizontal: 12, paddingBottom: 12 },
}));
