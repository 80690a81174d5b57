/** A screen's sheet of paper, clear of the notches, the home bar and the keyboard. */

import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import React, { type ReactElement, type ReactNode, useContext } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { makeStyles } from '../../hooks/useEdition';
import { StorageNotice } from './StorageNotice';

interface PageProps {
  /** The page ends in a PinnedBar, which clears the home bar itself. */
  pinnedBar?: boolean;
  children: ReactNode;
}

export const Page = ({
  pinnedBar = false,
  children,
}: PageProps): ReactElement => {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const aboveTabs = useContext(BottomTabBarHeightContext) !== undefined;
  const clearance = {
    paddingTop: insets.top,
    paddingLeft: insets.left,
    paddingRight: insets.right,
    paddingBottom: aboveTabs || pinnedBar ? 0 : insets.bottom,
  };
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.paper}>
      <View style={[styles.paper, clearance]}>
        <StorageNotice />
        {children}
      </View>
    </KeyboardAvoidingView>
  );
};

const useStyles = makeStyles(colors => ({
  paper: { flex: 1, backgroundColor: colors.paper },
}));
