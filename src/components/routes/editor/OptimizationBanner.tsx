import type { ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { createStyles } from '@/components/ui/createStyles';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { RADIUS, TOUCH_TARGET } from '@/constants/theme';
import { useI18n } from '@/context/I18nContext';
import {
  isOptimizationCurrent,
  isReordered,
  type Optimization,
} from '@/domain/routes/optimization';
import type { RoutePlan } from '@/domain/routes/routePlan';
import { useStoreMutation } from '@/hooks/useStoreMutation';
import { undoOptimization } from '@/services/routing/optimizeRoute';
import { describeOptimization } from '../optimizationText';

interface Props {
  plan: RoutePlan;
  optimization: Optimization;
}

/** Shows the saving and Undo until the route is changed again. */
export function OptimizationBanner({ plan, optimization }: Props): ReactNode {
  const i18n = useI18n();
  const styles = useStyles();
  const undo = useStoreMutation(undoOptimization);
  return (
    isOptimizationCurrent(optimization, plan) && (
      <Row aria-live="polite" style={styles.banner}>
        <Icon name="checkmark-circle" size={18} color="success" />
        <Text variant="secondaryStrong" color="success" fill style={styles.message}>
          {describeOptimization(optimization, i18n)}
        </Text>
        {isReordered(optimization) && (
          <Button
            label={i18n.t('common.undo')}
            variant="text"
            isCompact
            onPress={() => undo.mutate(optimization)}
          />
        )}
      </Row>
    )
  );
}

const useStyles = createStyles(({ colors }) => ({
  banner: {
    minHeight: TOUCH_TARGET,
    paddingLeft: 12,
    borderRadius: RADIUS.input,
    backgroundColor: colors.successContainer,
  },
  message: { paddingVertical: 8 },
}));
