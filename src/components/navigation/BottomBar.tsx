/** Four tabs around the raised Post button. */

import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import Bell from 'lucide-react-native/icons/bell';
import Newspaper from 'lucide-react-native/icons/newspaper';
import Plus from 'lucide-react-native/icons/plus';
import Tag from 'lucide-react-native/icons/tag';
import React, { type ReactElement } from 'react';
import { Platform, View } from 'react-native';
import { radius, raisedShadow, space } from '../../config/theme';
import { makeStyles } from '../../hooks/useEdition';
import { useNewMatchCount } from '../../hooks/useNewMatchCount';
import { useWindowShape } from '../../hooks/useWindowShape';
import {
  BarButton,
  CountBadge,
  Glyph,
  type Icon,
  RingIcon,
  Touchable,
} from '../common';

const POST_BUTTON = 56;
const LARGEST_BADGE = 99;
/** VoiceOver reads a "tab" as plain text. */
const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

export const BottomBar = ({
  state,
  navigation,
  insets,
}: BottomTabBarProps): ReactElement => {
  const styles = useStyles();
  const { short } = useWindowShape();
  const newMatches = useNewMatchCount();

  const tab = (
    name: string,
    label: string,
    icon: Icon,
    count: number = 0,
  ): ReactElement => {
    const route = state.routes.find(each => each.name === name);
    const selected = route === state.routes[state.index];
    const open = (): void => {
      // The tab's own stack hears this and returns to its first page.
      navigation.emit({
        type: 'tabPress',
        target: route?.key,
        canPreventDefault: true,
      });
      if (!selected) {
        navigation.navigate(name);
      }
    };
    return (
      <BarButton
        role={TAB_ROLE}
        aria-selected={selected}
        aria-label={count > 0 ? `${label}, ${count} new` : label}
        icon={icon}
        label={label}
        tone={selected ? 'primary' : 'faded'}
        onPress={open}
      >
        {count > 0 && (
          <View style={styles.corner}>
            <CountBadge
              label={
                count > LARGEST_BADGE ? `${LARGEST_BADGE}+` : String(count)
              }
            />
          </View>
        )}
      </BarButton>
    );
  };

  return (
    <View
      style={[
        styles.bar,
        {
          paddingBottom: insets.bottom,
          paddingLeft: insets.left,
          paddingRight: insets.right,
        },
      ]}
    >
      <View role="tablist" style={[styles.tabs, !short && styles.roomy]}>
        {tab('Paper', 'Front Page', Newspaper)}
        {tab('Favorites', 'Favorites', RingIcon)}
        <View style={styles.gap} />
        {tab('Searches', 'Searches', Bell, newMatches)}
        {tab('MyAds', 'My Ads', Tag)}
      </View>
      <Touchable
        aria-label="Post an ad"
        onPress={() => navigation.navigate('PostEditor')}
        style={[styles.post, short && styles.lowPost]}
      >
        <Glyph icon={Plus} tone="onPrimary" size={28} />
      </Touchable>
    </View>
  );
};

const useStyles = makeStyles(colors => ({
  bar: {
    alignItems: 'center',
    borderTopWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.surface,
  },
  tabs: { flexDirection: 'row', width: '100%', maxWidth: 720 },
  roomy: { paddingVertical: space.sm },
  gap: { width: POST_BUTTON },
  corner: {
    position: 'absolute',
    left: 14,
    bottom: 12,
    width: 64,
    alignItems: 'flex-start',
    pointerEvents: 'none',
  },
  post: {
    position: 'absolute',
    top: -24,
    width: POST_BUTTON,
    height: POST_BUTTON,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.primary,
    boxShadow: raisedShadow,
  },
  lowPost: { top: -12 },
}));
