import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '@/components/ui/Card';
import { IconBadge } from '@/components/ui/IconBadge';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useI18n } from '@/context/I18nContext';
import { STATUSES_BY_CONDITION, type SyncCondition } from '@/domain/sync/syncStatus';
import { SYNC_STATUS_STYLES } from './syncStatusStyles';

interface Props {
  condition: SyncCondition;
  children: ReactNode;
}

export function SyncStatusCard({ condition, children }: Props): ReactNode {
  const { t } = useI18n();
  const { icon, tone } = SYNC_STATUS_STYLES[STATUSES_BY_CONDITION[condition]];
  return (
    <Card style={styles.card}>
      <Row gap={16} aria-live="polite">
        <IconBadge icon={icon} tone={tone} size={52} />
        <Column fill gap={2}>
          <Text role="heading" variant="title">
            {t(`sync.states.${condition}.title`)}
          </Text>
          <Text variant="secondary" color="textMuted">
            {t(`sync.states.${condition}.message`)}
          </Text>
        </Column>
      </Row>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: 16, padding: 16 } });
