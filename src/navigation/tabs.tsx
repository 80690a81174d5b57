/** The four tabs. Pages of ads open inside theirs, so the bottom bar stays in reach. */

import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import React from 'react';
import { BottomBar } from '../components/navigation/BottomBar';
import { FavoritesScreen } from '../screens/FavoritesScreen';
import { FrontPageScreen } from '../screens/FrontPageScreen';
import { ListingsScreen } from '../screens/ListingsScreen';
import { MyAdsScreen } from '../screens/MyAdsScreen';
import { SavedSearchScreen } from '../screens/SavedSearchScreen';
import { SearchesScreen } from '../screens/SearchesScreen';
import { afterLoading } from './gates';

/** A Z begins with a stroke to the right, which swipe-back would take. */
const withPencil = { gestureEnabled: false };

const paperStack = createNativeStackNavigator({
  screenOptions: { headerShown: false },
  screens: {
    FrontPage: { screen: FrontPageScreen, linking: '' },
    Listings: {
      screen: ListingsScreen,
      linking: 'search',
      layout: afterLoading,
      options: withPencil,
    },
  },
});

const searchesStack = createNativeStackNavigator({
  screenOptions: { headerShown: false },
  screenLayout: afterLoading,
  screens: {
    SearchIndex: { screen: SearchesScreen, linking: 'searches' },
    SavedSearch: {
      screen: SavedSearchScreen,
      linking: 'searches/:searchId',
      options: withPencil,
    },
  },
});

export const tabs = createBottomTabNavigator({
  screenOptions: { headerShown: false },
  tabBar: props => <BottomBar {...props} />,
  screens: {
    // A link opens its page on top of the tab's first one, so that Back has somewhere to go.
    Paper: { screen: paperStack, linking: { initialRouteName: 'FrontPage' } },
    Favorites: {
      screen: FavoritesScreen,
      linking: 'favorites',
      layout: afterLoading,
    },
    Searches: {
      screen: searchesStack,
      linking: { initialRouteName: 'SearchIndex' },
    },
    MyAds: { screen: MyAdsScreen, linking: 'my-ads', layout: afterLoading },
  },
});
