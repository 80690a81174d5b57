/** The system clipboard. */

import Clipboard from '@react-native-clipboard/clipboard';
import type { Pasteboard } from '../handoff';

export const pasteboard: Pasteboard = {
  copy: async text => Clipboard.setString(text),
};
