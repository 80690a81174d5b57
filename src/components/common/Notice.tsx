/** A banner line that stays until its cause is gone, with at most one action. */

import React, { type ReactElement } from 'react';
import { View } from 'react-native';
import { size, space } from '../../config/theme';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { makeStyles, useEdition } from '../../hooks/useEdition';
import { Button } from './Button';
import { Type } from './Type';

export interface Action {
  label: string;
  run(): void;
}

interface NoticeProps {
  message: string;
  tone?: 'pencil' | 'warning' | 'primary' | 'success';
  action?: Action;
}

export const Notice = ({
  message,
  tone = 'pencil',
  action,
}: NoticeProps): ReactElement => {
  const styles = useStyles();
  useAnnouncement(message);
  return (
    <View
      role="alert"
      style={[styles.notice, { borderColor: useEdition().colors[tone] }]}
    >
      <Type as="aside" style={styles.message}>
        {message}
      </Type>
      {action && (
        <Button
          look="plain"
          label={action.label}
          onPress={() => action.run()}
        />
      )}
    </View>
  );
};

const useStyles = makeStyles(colors => ({
  notice: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    minHeight: size.target,
    marginVertical: space.xs,
    paddingHorizontal: space.xs,
    borderWidth: 1,
    backgroundColor: colors.surface,
  },
  message: { flexGrow: 1, flexBasis: 160, padding: space.sm },
}));
