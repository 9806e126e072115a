import type { ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';
import { TAB_BAR_HEIGHT } from '@/constants/layout';
import { RADIUS, TOUCH_TARGET } from '@/constants/theme';
import { useIsKeyboardVisible } from '@/hooks/useIsKeyboardVisible';
import { useLayout } from '@/hooks/useLayout';
import { createStyles } from './createStyles';
import { Icon } from './Icon';
import { Row } from './Stack';
import { Text } from './Text';
import type { ToastContent } from './toast';
import { Touchable } from './Touchable';

const TOAST_CONFIG: ToastConfig = {
  message: ({ props, isVisible }) => isVisible && <ToastCard {...(props as ToastContent)} />,
};

export function ToastHost(): ReactNode {
  const insets = useSafeAreaInsets();
  const isKeyboardVisible = useIsKeyboardVisible();
  // A toast must not cover an action bar, which on a phone stands on the tab bar.
  const barCount = useLayout().isPhone && !isKeyboardVisible ? 2 : 1;
  return (
    <Toast
      config={TOAST_CONFIG}
      type="message"
      position="bottom"
      // The library avoids the keyboard on iOS only; the parent view does so on both platforms.
      avoidKeyboard={false}
      bottomOffset={insets.bottom + barCount * TAB_BAR_HEIGHT + 44}
    />
  );
}

function ToastCard({ message, isError, action }: ToastContent): ReactNode {
  const styles = useStyles();
  return (
    <Row role="status" style={styles.toast}>
      <Icon
        name={isError ? 'alert-circle' : 'checkmark-circle'}
        color={isError ? 'navigationWarning' : 'navigationAccent'}
      />
      <Text color="onNavigation" shrink style={styles.message}>
        {message}
      </Text>
      {action && (
        <Touchable
          style={styles.action}
          onPress={() => {
            Toast.hide();
            action.onPress();
          }}
        >
          <Text variant="bodyStrong" color="navigationAccent">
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
    backgroundColor: colors.navigation,
    boxShadow: shadow,
  },
  message: { paddingVertical: 14, paddingRight: 8 },
  action: {
    minHeight: TOUCH_TARGET,
    maxWidth: 160,
    justifyContent: 'center',
    paddingHorizontal: 8,
    borderRadius: RADIUS.button,
  },
}));
