/** The seller's screens. */

import { AccountsScreen } from '../screens/AccountsScreen';
import { PostEditorScreen } from '../screens/PostEditorScreen';

export const sellingRoutes = {
  Accounts: { screen: AccountsScreen, linking: 'accounts' },
  PostEditor: { screen: PostEditorScreen },
};
