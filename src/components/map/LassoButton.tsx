import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Ellipse, Path } from 'react-native-svg';
import { createStyles } from '@/components/ui/createStyles';
import { Touchable } from '@/components/ui/Touchable';
import { RADIUS, TOUCH_TARGET } from '@/constants/theme';
import { useI18n } from '@/context/I18nContext';
import { useInspector } from '@/context/InspectorContext';
import { useSetMapState } from '@/context/MapStateContext';
import { useTheme } from '@/context/ThemeContext';

/** Draws its own icon, because Ionicons has no lasso. */
export function LassoButton(): ReactNode {
  const { t } = useI18n();
  const { colors } = useTheme();
  const styles = useStyles();
  const inspector = useInspector();
  const setMapState = useSetMapState();

  async function startLasso(): Promise<void> {
    if (await inspector.closeAllPanels()) {
      setMapState({ isDrawingLasso: true, lassoSelection: null, placement: null });
    }
  }

  return (
    <View style={styles.frame}>
      <Touchable aria-label={t('map.lasso.start')} onPress={startLasso} style={styles.button}>
        <Svg
          width={TOUCH_TARGET}
          height={TOUCH_TARGET}
          viewBox="-10 -10 44 44"
          fill="none"
          stroke={colors.text}
          strokeWidth={1.5}
          strokeLinecap="round"
        >
          <Ellipse cx={12} cy={9.5} rx={9.5} ry={6.5} strokeDasharray={[3, 3.35]} />
          <Circle cx={7} cy={15} r={2} fill={colors.surface} />
          <Path d="M7.5 17c.5 2-.3 3.8-2.5 4.5" />
        </Svg>
      </Touchable>
    </View>
  );
}

const useStyles = createStyles(({ colors, shadow }) => ({
  frame: { borderRadius: RADIUS.round, backgroundColor: colors.surface, boxShadow: shadow },
  button: { borderRadius: RADIUS.round },
}));
