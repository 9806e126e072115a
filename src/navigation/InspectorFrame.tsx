import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStyles } from '@/components/ui/createStyles';
import { EnterTransition } from '@/components/ui/EnterTransition';
import { INSPECTOR_SHEET_FRACTION, INSPECTOR_WIDTH } from '@/constants/layout';
import { RADIUS } from '@/constants/theme';
import { useI18n } from '@/context/I18nContext';
import { type PanelPresentation, useInspector } from '@/context/InspectorContext';
import { useBackButton } from '@/hooks/useBackButton';
import { useBottomInset } from '@/hooks/useBottomInset';
import { SheetHandle } from './SheetHandle';

const BACK_SWIPE_EDGE_WIDTH = 20;
const BACK_SWIPE_DISTANCE = 80;

interface Props {
  presentation: PanelPresentation;
  children: ReactNode;
}

export function InspectorFrame({ presentation, children }: Props): ReactNode {
  const { t } = useI18n();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const bottomInset = useBottomInset();
  const inspector = useInspector();
  const windowHeight = useWindowDimensions().height;
  const sheetFraction = useSharedValue(INSPECTOR_SHEET_FRACTION);
  const isSheet = presentation === 'sheet';
  const isScreen = presentation === 'screen';
  useBackButton(inspector.closeTopPanel);

  const backSwipe = Gesture.Pan()
    .enabled(isScreen)
    .hitSlop({ left: 0, width: BACK_SWIPE_EDGE_WIDTH })
    .activeOffsetX(BACK_SWIPE_EDGE_WIDTH)
    .runOnJS(true)
    .onEnd(({ translationX }) => translationX > BACK_SWIPE_DISTANCE && inspector.closeTopPanel());

  const heightStyle = useAnimatedStyle(() => ({
    height: isSheet ? sheetFraction.get() * windowHeight : '100%',
  }));

  return (
    <EnterTransition
      role="complementary"
      aria-label={t('navigation.inspector')}
      accessibilityViewIsModal={isScreen}
      offsetX={isSheet ? 0 : 48}
      offsetY={isSheet ? 160 : 0}
      style={[styles.frame, styles[presentation]]}
    >
      <GestureDetector gesture={backSwipe} touchAction="pan-y" userSelect="auto">
        <Animated.View
          style={[
            heightStyle,
            {
              paddingTop: isScreen ? insets.top : 0,
              paddingBottom: isScreen || isSheet ? bottomInset : 0,
            },
          ]}
        >
          {children}
        </Animated.View>
      </GestureDetector>
      <SheetHandle
        sheetFraction={sheetFraction}
        isVisible={isSheet}
        onDismiss={inspector.closeAllPanels}
      />
    </EnterTransition>
  );
}

const useStyles = createStyles(({ colors, shadow }) => ({
  frame: { borderColor: colors.border, backgroundColor: colors.surface },
  column: { width: INSPECTOR_WIDTH, borderWidth: 1, borderRadius: RADIUS.panel },
  overlay: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    width: INSPECTOR_WIDTH,
    borderWidth: 1,
    borderRadius: RADIUS.panel,
    boxShadow: shadow,
  },
  sheet: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    left: 0,
    borderTopLeftRadius: RADIUS.panel,
    borderTopRightRadius: RADIUS.panel,
    boxShadow: shadow,
  },
  screen: { position: 'absolute', top: 0, right: 0, bottom: 0, left: 0 },
}));
