/** A page's title row, with the way back on its left and its controls on the right. */

import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import React, { type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { space } from '../../config/theme';
import { makeStyles } from '../../hooks/useEdition';
import { useGoBack } from '../../hooks/useGoBack';
import { useWindowShape } from '../../hooks/useWindowShape';
import { IconButton } from './IconButton';
import { Type } from './Type';

interface PageHeadProps {
  title?: string;
  /** False on a tab's first page; a function where going back is more than leaving the screen. */
  back?: boolean | (() => void);
  children?: ReactNode;
}

export const PageHead = ({
  title,
  back = true,
  children,
}: PageHeadProps): ReactElement => {
  const styles = useStyles();
  const { cramped } = useWindowShape();
  const goBack = useGoBack();
  return (
    <View style={[styles.head, !back && styles.flush]}>
      {back && (
        <IconButton
          icon={ChevronLeft}
          label="Back"
          onPress={back === true ? goBack : back}
        />
      )}
      <View style={styles.room}>
        {title ? (
          <Type
            as="headline"
            role="heading"
            style={[styles.title, cramped && styles.smaller]}
          >
            {title}
          </Type>
        ) : null}
      </View>
      {children}
    </View>
  );
};

const useStyles = makeStyles(() => ({
  head: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 52,
    paddingHorizontal: 6,
  },
  flush: { paddingLeft: space.md },
  room: { flexGrow: 1, flexShrink: 1 },
  // The face sits high in its line, so it is nudged down to the icons' middle.
  title: { fontSize: 24, lineHeight: 28, paddingTop: space.xs },
  smaller: { fontSize: 16, lineHeight: 19 },
}));
