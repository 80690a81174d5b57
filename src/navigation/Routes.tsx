/** The root stack, its links and its colours. */

import {
  createStaticNavigation,
  DefaultTheme,
  type Theme,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import React, { type ReactElement, useMemo } from 'react';
import { StatusBar } from 'react-native';
import { useEdition } from '../hooks/useEdition';
import { useServices } from '../hooks/useServices';
import { AboutScreen } from '../screens/AboutScreen';
import { LocationsScreen } from '../screens/LocationsScreen';
import { SettingsScreen } from '../screens/SettingsScreen';
import { UpgradeScreen } from '../screens/UpgradeScreen';
import { cloudRoutes } from './cloudRoutes';
import { afterLoading, inAnEdition } from './gates';
import { linkingWith } from './linking';
import { pictureRoutes } from './pictureRoutes';
import { readingRoutes } from './readingRoutes';
import { sellingRoutes } from './sellingRoutes';
import { tabs } from './tabs';

const rootStack = createNativeStackNavigator({
  initialRouteName: 'Tabs',
  screenOptions: { headerShown: false },
  screenLayout: afterLoading,
  screens: {
    Tabs: { screen: tabs, layout: inAnEdition },
    Locations: { screen: LocationsScreen, linking: 'locations' },
    Settings: { screen: SettingsScreen, linking: 'settings' },
    Upgrade: { screen: UpgradeScreen, linking: 'upgrade' },
    About: { screen: AboutScreen, linking: 'about' },
    ...readingRoutes,
    ...pictureRoutes,
    ...sellingRoutes,
    ...cloudRoutes,
  },
});

type RootStack = typeof rootStack;
declare module '@react-navigation/core' {
  interface RootNavigator extends RootStack {}
}

const Navigation = createStaticNavigation(rootStack);

interface RoutesProps {
  /** Passes over the link that opened the app, which may be what made a screen throw. */
  atFrontPage: boolean;
}

export const Routes = ({ atFrontPage }: RoutesProps): ReactElement => {
  const { night, colors } = useEdition();
  const { notifier } = useServices().device;
  const linking = useMemo(() => linkingWith(notifier), [notifier]);
  const theme = useMemo(
    (): Theme => ({
      ...DefaultTheme,
      dark: night,
      colors: { ...DefaultTheme.colors, background: colors.paper },
    }),
    [colors, night],
  );

  return (
    <>
      <StatusBar barStyle={night ? 'light-content' : 'dark-content'} />
      <Navigation
        linking={linking}
        initialState={atFrontPage ? { routes: [{ name: 'Tabs' }] } : undefined}
        theme={theme}
        documentTitle={{ enabled: false }}
      />
    </>
  );
};
