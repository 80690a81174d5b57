/** The cloud account's screens. Each is reached from Settings, and none by a link. */

import { CloudAccountScreen } from '../screens/CloudAccountScreen';
import { CloudDeletionScreen } from '../screens/CloudDeletionScreen';
import { CloudPasswordScreen } from '../screens/CloudPasswordScreen';
import { CloudRecoveryCodeScreen } from '../screens/CloudRecoveryCodeScreen';
import { CloudSignInScreen } from '../screens/CloudSignInScreen';

export const cloudRoutes = {
  CloudSignIn: { screen: CloudSignInScreen },
  CloudAccount: { screen: CloudAccountScreen },
  CloudPassword: { screen: CloudPasswordScreen },
  CloudRecoveryCode: { screen: CloudRecoveryCodeScreen },
  CloudDeletion: { screen: CloudDeletionScreen },
};
