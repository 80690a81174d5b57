/** Leaves the screen, for the Front Page if a link opened it and nothing lies behind. */

import { useNavigation } from '@react-navigation/native';

export const useGoBack = (): (() => void) => {
  const navigation = useNavigation();
  return () =>
    navigation.canGoBack()
      ? navigation.goBack()
      : navigation.reset({ routes: [{ name: 'Tabs' }] });
};
