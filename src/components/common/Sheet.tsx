/** A bottom sheet over a scrim. Its content is mounted only while it is on screen. */

import X from 'lucide-react-native/icons/x';
import React, { type ReactElement, type ReactNode } from 'react';
import {
  KeyboardAvoidingView,
  Platform,
  Pressable,
  ScrollView,
  useWindowDimensions,
  View,
} from 'react-native';
import Modal from 'react-native-modal';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { opacity, radius, size, space } from '../../config/theme';
import { makeStyles } from '../../hooks/useEdition';
import { useInFront } from '../../hooks/useInFront';
import { useSheetTurn } from '../../hooks/useSheetTurn';
import { useWindowShape } from '../../hooks/useWindowShape';
import { IconButton } from './IconButton';
import { Type } from './Type';

const SLIDE_MS = 200;
const ON_IOS = Platform.OS === 'ios';

export interface SheetProps {
  visible: boolean;
  title: string;
  onClose(): void;
  /** Buttons that stay in view while the content scrolls. */
  footer?: ReactNode;
  children: ReactNode;
}

export const Sheet = ({
  visible,
  title,
  onClose,
  footer,
  children,
}: SheetProps): ReactElement | null => {
  const styles = useStyles();
  const { width, height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const inFront = useInFront();
  const { mounted, shown, onHidden } = useSheetTurn(visible && inFront);
  // The library reads a duration of 0 as "use the default".
  const duration = useReducedMotion() ? 1 : SLIDE_MS;
  // On its side, an iPhone has no room for a footer between the field and the keyboard.
  const footerScrolls = useWindowShape().short && ON_IOS;

  return mounted ? (
    <Modal
      aria-label={title}
      isVisible={shown}
      // The library's onModalHide comes before iOS has taken the modal down.
      {...(ON_IOS ? { onDismiss: onHidden } : { onModalHide: onHidden })}
      customBackdrop={
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={onClose}
          style={styles.scrim}
        />
      }
      onBackButtonPress={onClose}
      backdropOpacity={opacity.scrim}
      animationInTiming={duration}
      animationOutTiming={duration}
      backdropTransitionInTiming={duration}
      backdropTransitionOutTiming={duration}
      deviceWidth={width}
      deviceHeight={height}
      statusBarTranslucent
      style={styles.modal}
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.frame, { paddingTop: insets.top + space.md }]}
      >
        <View
          onAccessibilityEscape={onClose}
          style={[styles.sheet, { paddingBottom: insets.bottom }]}
        >
          <View style={styles.head}>
            <Type
              as="title"
              role="heading"
              numberOfLines={3}
              style={styles.title}
            >
              {title}
            </Type>
            <IconButton icon={X} label="Close" onPress={onClose} />
          </View>
          <ScrollView
            // So that a keyboard can scroll a sheet of plain text.
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}
          >
            {children}
            {footerScrolls && footer}
          </ScrollView>
          {footer && !footerScrolls ? (
            <View style={styles.footer}>{footer}</View>
          ) : null}
        </View>
      </KeyboardAvoidingView>
    </Modal>
  ) : null;
};

const useStyles = makeStyles(colors => ({
  modal: { margin: 0 },
  scrim: { flex: 1, backgroundColor: colors.scrim },
  frame: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    pointerEvents: 'box-none',
  },
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: size.measure,
    // At night the scrim alone does not set the sheet apart.
    borderWidth: 1,
    borderBottomWidth: 0,
    borderColor: colors.hairline,
    borderTopLeftRadius: radius.xl,
    borderTopRightRadius: radius.xl,
    backgroundColor: colors.paper,
  },
  head: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: space.xs,
    paddingLeft: space.md,
    borderBottomWidth: 1,
    borderColor: colors.ink,
  },
  title: { flex: 1, paddingTop: space.sm, paddingBottom: space.xs },
  content: { gap: space.md, padding: space.md },
  footer: {
    paddingHorizontal: space.md,
    paddingVertical: 12,
    borderTopWidth: 1,
    borderColor: colors.hairline,
  },
}));
