/** Ends a visit to an account screen once its request has gone through. */

import { StackActions, useNavigation } from '@react-navigation/native';
import { usePrompts } from '../usePrompts';

export const useBackToSettings = (): ((confirmation?: string) => void) => {
  const navigation = useNavigation();
  const { toast } = usePrompts();

  return confirmation => {
    if (confirmation) {
      toast({ tone: 'success', message: confirmation });
    }
    // The reader may have moved on while the request was under way.
    if (navigation.isFocused()) {
      navigation.dispatch(StackActions.popTo('Settings'));
    }
  };
};
