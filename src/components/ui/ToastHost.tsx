import { type ReactNode, useEffect } from 'react';
import { Pressable } from 'react-native';
import Toast, { type ToastConfig } from 'react-native-toast-message';
import { create } from 'zustand';
import { TAB_BAR_HEIGHT } from '@/constants/layout';
import { COMPACT_MAX_FONT_SCALE, RADIUS, TOUCH_TARGET } from '@/constants/theme';
import { useBottomInset } from '@/hooks/useBottomInset';
import { useIsKeyboardVisible } from '@/hooks/useIsKeyboardVisible';
import { createStyles } from './createStyles';
import { Icon } from './Icon';
import { Row } from './Stack';
import { Text } from './Text';
import { hideToast, type ToastContent } from './toast';
import { Touchable } from './Touchable';

const TOAST_CONFIG: ToastConfig = {
  message: ({ props, isVisible }) => isVisible && <ToastCard {...(props as ToastContent)} />,
};

/** Clears the tab bar, a panel's footer, or an action bar at the bottom of the window. */
const BOTTOM_OFFSET = TAB_BAR_HEIGHT + 36;

const useIsRaised = create(() => false);

/** Moves toasts above an add button or an action bar that floats above the phone's tab bar. */
export function useRaisedToasts(isRaised: boolean): void {
  useEffect(() => {
    useIsRaised.setState(isRaised);
    return () => useIsRaised.setState(false);
  }, [isRaised]);
}

export function ToastHost(): ReactNode {
  const bottomInset = useBottomInset();
  return (
    <Toast
      config={TOAST_CONFIG}
      type="message"
      position="bottom"
      // The library avoids the keyboard on iOS only; the parent view does so on both platforms.
      avoidKeyboard={false}
      bottomOffset={bottomInset + BOTTOM_OFFSET}
    />
  );
}

function ToastCard({ message, isError, action }: ToastContent): ReactNode {
  const styles = useStyles();
  const isKeyboardVisible = useIsKeyboardVisible();
  const isRaised = useIsRaised() && !isKeyboardVisible;
  return (
    <Row role="status" style={[styles.toast, isRaised && styles.raised]}>
      <Icon
        name={isError ? 'alert-circle' : 'checkmark-circle'}
        color={isError ? 'navigationWarning' : 'navigationAccent'}
      />
      <Pressable accessible={false} tabIndex={-1} style={styles.message} onPress={hideToast}>
        <Text color="onNavigation" maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}>
          {message}
        </Text>
      </Pressable>
      {action && (
        <Touchable
          style={styles.action}
          onPress={() => {
            hideToast();
            action.onPress();
          }}
        >
          <Text
            variant="bodyStrong"
            color="navigationAccent"
            maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
          >
            {action.label}
          </Text>
        </Touchable>
      )}
    </Row>
  );
}

const useStyles = createStyles(({ colors, shadow }) => ({
  toast: {
    maxWidth: 520,
    marginHorizontal: 16,
    paddingLeft: 16,
    paddingRight: 8,
    borderRadius: RADIUS.card,
    backgroundColor: colors.floatingBar,
    boxShadow: shadow,
  },
  raised: { marginBottom: TAB_BAR_HEIGHT + 8 },
  message: { flexShrink: 1, paddingVertical: 14, paddingRight: 8 },
  action: {
    minHeight: TOUCH_TARGET,
    maxWidth: 160,
    justifyContent: 'center',
    paddingHorizontal: 8,
    borderRadius: RADIUS.button,
  },
}));
