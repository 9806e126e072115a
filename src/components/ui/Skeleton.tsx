import { range } from 'es-toolkit';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { RADIUS } from '@/constants/theme';
import { useI18n } from '@/context/I18nContext';
import { createStyles } from './createStyles';
import { Column, Row } from './Stack';

export function Skeleton({ rowCount = 5 }: { rowCount?: number }): ReactNode {
  const { t } = useI18n();
  const styles = useStyles();
  return (
    <Column role="progressbar" aria-label={t('common.loading')} gap={24} style={styles.container}>
      {range(rowCount).map((index) => (
        <Row key={index} gap={12} style={{ opacity: 1 - index / (rowCount + 1) }}>
          <View style={[styles.shape, styles.circle]} />
          <Column gap={8} fill>
            <View style={[styles.shape, styles.shortLine]} />
            <View style={[styles.shape, styles.longLine]} />
          </Column>
        </Row>
      ))}
    </Column>
  );
}

const useStyles = createStyles(({ colors }) => ({
  container: { padding: 20 },
  shape: { borderRadius: RADIUS.round, backgroundColor: colors.border },
  circle: { width: 40, height: 40 },
  shortLine: { width: '40%', height: 12 },
  longLine: { width: '70%', height: 10 },
}));
