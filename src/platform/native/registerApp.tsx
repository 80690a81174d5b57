/** What both phone entry points do: make the services once, and register the app and its background work. */

// Ids need `crypto.getRandomValues`, which Hermes lacks.
import 'react-native-get-random-values';
import type { ReactElement } from 'react';
import { AppRegistry } from 'react-native';
import { App } from '../../../App';
import { name, version } from '../../../app.json';
import type { Device } from '..';
import { createServices } from '../../services/createServices';
import { registerBackgroundHandlers } from './notifier';
import type { PublisherEnvironment } from './releaseEnvironment';
import { nativeViews } from './views';

export const registerApp = (
  device: Device,
  environment: PublisherEnvironment,
): void => {
  const services = createServices(device, {
    ...environment,
    appVersion: version,
  });
  registerBackgroundHandlers(services.wake);

  // Metro loads a module at its first use, so a headless wake-up loads no screen or view.
  const Root = (): ReactElement => (
    <App services={services} views={nativeViews} />
  );
  AppRegistry.registerComponent(name, () => Root);
};
