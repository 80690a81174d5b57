/** The seller's screens. */

import { AccountsScreen } from '../screens/AccountsScreen';
import { CameraScreen } from '../screens/CameraScreen';
import { PostEditorScreen } from '../screens/PostEditorScreen';

export const sellingRoutes = {
  Accounts: { screen: AccountsScreen, linking: 'accounts' },
  PostEditor: { screen: PostEditorScreen },
  Camera: { screen: CameraScreen },
};
