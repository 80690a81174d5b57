/** The seller's screens. */

import { PostEditorScreen } from '../screens/PostEditorScreen';

export const sellingRoutes = {
  PostEditor: { screen: PostEditorScreen },
};
