/** What a page shows in place of content: a drawing, why, and what to do next. */

import React, { type ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { radius, space } from '../../config/theme';
import { makeStyles } from '../../hooks/useEdition';
import { useWindowShape } from '../../hooks/useWindowShape';
import { Button } from './Button';
import { Glyph, type Icon } from './Glyph';
import type { Action } from './Notice';
import { Type } from './Type';

interface EmptyStateProps {
  icon: Icon;
  title: string;
  message: string;
  action?: Action;
}

export const EmptyState = ({
  icon,
  title,
  message,
  action,
}: EmptyStateProps): ReactElement => {
  const styles = useStyles();
  const { short } = useWindowShape();
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.middle}
    >
      {!short && (
        <View style={styles.drawing}>
          <Glyph icon={icon} tone="faded" size={60} strokeWidth={1} />
        </View>
      )}
      <Type as="title" role="heading" centered>
        {title}
      </Type>
      <Type tone="faded" centered style={styles.message}>
        {message}
      </Type>
      {action && (
        <Button
          label={action.label}
          onPress={() => action.run()}
          style={styles.action}
        />
      )}
    </ScrollView>
  );
};

const useStyles = makeStyles(colors => ({
  middle: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    padding: space.lg,
    paddingBottom: space.xxl,
  },
  drawing: {
    width: 117,
    height: 117,
    marginBottom: space.sm,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.wash,
  },
  message: { maxWidth: 400 },
  action: { marginTop: space.sm, minWidth: 180 },
}));
