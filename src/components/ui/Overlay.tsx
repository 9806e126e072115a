import { type ReactNode, useEffect } from 'react';
import { Keyboard, Pressable, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import { Portal } from 'react-native-paper';
import { useTheme } from '@/context/ThemeContext';
import { useBackButton } from '@/hooks/useBackButton';
import { CoverableView } from './CoverableView';
import { EnterTransition } from './EnterTransition';
import { useOverlayRegistration } from './OverlayHost';

interface Props {
  isDimmed?: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
  onClose: () => void;
}

/**
 * A modal layer that closes on a tap outside `children` and on Android's back button. It renders
 * at the portal host, so `children` see no context from below it, such as a form's.
 */
export function Overlay({ isDimmed = true, style, children, onClose }: Props): ReactNode {
  const { colors } = useTheme();
  const { isCovered } = useOverlayRegistration();
  useBackButton(onClose);
  useEffect(() => Keyboard.dismiss(), []);
  return (
    <Portal>
      <CoverableView isCovered={isCovered} style={StyleSheet.absoluteFill}>
        <EnterTransition
          accessibilityViewIsModal
          onAccessibilityEscape={onClose}
          style={[StyleSheet.absoluteFill, style]}
        >
          <Pressable
            aria-hidden
            tabIndex={-1}
            onPress={onClose}
            style={[StyleSheet.absoluteFill, isDimmed && { backgroundColor: colors.backdrop }]}
          />
          {children}
        </EnterTransition>
      </CoverableView>
    </Portal>
  );
}
