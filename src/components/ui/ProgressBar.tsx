import type { ReactNode } from 'react';
import { View } from 'react-native';
import { RADIUS } from '@/constants/theme';
import { useI18n } from '@/context/I18nContext';
import { createStyles } from './createStyles';
import { Row } from './Stack';
import { Text } from './Text';

interface Props {
  label: string;
  /** From 0 to 1. */
  progress: number;
}

export function ProgressBar({ label, progress }: Props): ReactNode {
  const { formatPercent } = useI18n();
  const styles = useStyles();
  const percent = Math.floor(progress * 100);
  return (
    <Row
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      gap={12}
    >
      <View style={styles.track}>
        <View style={[styles.bar, { width: `${percent}%` }]} />
      </View>
      <Text variant="secondaryStrong">{formatPercent(percent)}</Text>
    </Row>
  );
}

const useStyles = createStyles(({ colors }) => ({
  track: { flex: 1, borderRadius: RADIUS.round, backgroundColor: colors.inputBorder },
  bar: { height: 8, minWidth: 8, borderRadius: RADIUS.round, backgroundColor: colors.primary },
}));
