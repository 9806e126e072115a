import { type ReactNode, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { clamp, type SharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { createStyles } from '@/components/ui/createStyles';
import { INSPECTOR_SHEET_FRACTION } from '@/constants/layout';
import { RADIUS } from '@/constants/theme';
import { useI18n } from '@/context/I18nContext';

const EXPANDED_FRACTION = 0.92;
const MIN_DRAG_DISTANCE = 48;

interface Props {
  /** The sheet's height, as a fraction of the window's. */
  sheetFraction: SharedValue<number>;
  isVisible: boolean;
  onDismiss: () => void;
}

/** Covers the sheet's title. A drag resizes or dismisses the sheet, and a tap toggles its size. */
export function SheetHandle({ sheetFraction, isVisible, onDismiss }: Props): ReactNode {
  const { t } = useI18n();
  const styles = useStyles();
  const windowHeight = useWindowDimensions().height;
  const [isExpanded, setIsExpanded] = useState(false);

  function resizeSheet(shouldExpand: boolean): void {
    setIsExpanded(shouldExpand);
    sheetFraction.set(withTiming(shouldExpand ? EXPANDED_FRACTION : INSPECTOR_SHEET_FRACTION));
  }

  function finishDrag(translationY: number): void {
    if (Math.abs(translationY) < MIN_DRAG_DISTANCE) {
      resizeSheet(isExpanded);
      return;
    }
    resizeSheet(translationY < 0);
    if (translationY > 0 && !isExpanded) {
      onDismiss();
    }
  }

  const toggleSize = (): void => resizeSheet(!isExpanded);
  const tap = Gesture.Tap().onEnd(() => scheduleOnRN(toggleSize));
  const drag = Gesture.Pan()
    .onChange(({ changeY }) =>
      sheetFraction.set(clamp(sheetFraction.get() - changeY / windowHeight, 0, EXPANDED_FRACTION)),
    )
    .onEnd(({ translationY }) => scheduleOnRN(finishDrag, translationY));

  return (
    <GestureDetector gesture={Gesture.Race(drag, tap)}>
      <View
        accessible
        role="button"
        aria-label={t(isExpanded ? 'common.collapse' : 'common.expand')}
        accessibilityActions={[{ name: 'activate' }]}
        onAccessibilityAction={toggleSize}
        style={[styles.handle, !isVisible && styles.hidden]}
      >
        <View style={styles.grip} />
      </View>
    </GestureDetector>
  );
}

const useStyles = createStyles(({ colors }) => ({
  handle: {
    position: 'absolute',
    top: 0,
    left: '32%',
    right: '32%',
    height: 64,
    alignItems: 'center',
    paddingTop: 8,
  },
  hidden: { display: 'none' },
  grip: { width: 40, height: 5, borderRadius: RADIUS.round, backgroundColor: colors.inputBorder },
}));
