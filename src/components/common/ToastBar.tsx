/** Shows the current toast above the bottom bar for a few seconds. */

import X from 'lucide-react-native/icons/x';
import React, { type ReactElement, useEffect } from 'react';
import { View } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { radius, size, space } from '../../config/theme';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { makeStyles } from '../../hooks/useEdition';
import { useOpenPrompt, usePrompts } from '../../hooks/usePrompts';
import { useWindowShape } from '../../hooks/useWindowShape';
import { IconButton } from './IconButton';
import { Touchable } from './Touchable';
import { Type } from './Type';

const STAY_MS = 4000;
const STAY_WITH_ACTION_MS = 7000;

export const ToastBar = (): ReactElement | null => {
  const styles = useStyles();
  const prompts = usePrompts();
  const toast = useOpenPrompt('toast');
  const bottom =
    useSafeAreaInsets().bottom + (useWindowShape().short ? 68 : 100);
  useAnnouncement(toast?.message);

  useEffect(() => {
    if (toast) {
      const stay = toast.action ? STAY_WITH_ACTION_MS : STAY_MS;
      const timer = setTimeout(() => prompts.toast(null), stay);
      return () => clearTimeout(timer);
    }
  }, [prompts, toast]);

  if (!toast) {
    return null;
  }
  const act = (): void => {
    prompts.toast(null);
    toast.action?.run();
  };
  return (
    <View style={[styles.lane, { bottom }]}>
      <Animated.View
        entering={FadeInDown}
        role="alert"
        style={[styles.bar, styles[toast.tone ?? 'info']]}
      >
        <Type as="hint" tone="onPrimary" style={styles.message}>
          {toast.message}
        </Type>
        {toast.action && (
          <Touchable onPress={act} style={styles.action}>
            <Type as="label" tone="onPrimary" style={styles.underlined}>
              {toast.action.label}
            </Type>
          </Touchable>
        )}
        <IconButton
          icon={X}
          label="Dismiss"
          tone="onPrimary"
          onPress={() => prompts.toast(null)}
        />
      </Animated.View>
    </View>
  );
};

const useStyles = makeStyles(colors => ({
  lane: {
    position: 'absolute',
    left: space.md,
    right: space.md,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    width: '100%',
    maxWidth: 480,
    minHeight: size.control,
    paddingLeft: space.md,
    borderRadius: radius.md,
  },
  info: { backgroundColor: colors.primary },
  success: { backgroundColor: colors.success },
  error: { backgroundColor: colors.pencil },
  message: { flex: 1, paddingVertical: space.sm },
  action: {
    minHeight: size.target,
    justifyContent: 'center',
    paddingHorizontal: space.sm,
  },
  underlined: { textDecorationLine: 'underline' },
}));
