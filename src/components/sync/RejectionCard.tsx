import type { ReactNode } from 'react';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { createStyles } from '@/components/ui/createStyles';
import type { IconName } from '@/components/ui/Icon';
import { IconBadge } from '@/components/ui/IconBadge';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { RADIUS } from '@/constants/theme';
import { useI18n } from '@/context/I18nContext';
import type { EntityName } from '@/domain/entities';
import { canRetryRejection, getRejectedAction, type Rejection } from '@/domain/sync/rejection';
import { joinNonEmpty } from '@/domain/text';
import { useRejectionDiscard, useRetryRejections } from '@/hooks/useSync';
import { OpenRecordButton } from './OpenRecordButton';
import { getRecordName, listEnteredValues, translateRejectionCode } from './rejectionText';

const ENTITY_ICONS: Record<EntityName, IconName> = {
  contact: 'person-outline',
  deal: 'briefcase-outline',
  stage: 'albums-outline',
  activity: 'document-text-outline',
  tag: 'pricetag-outline',
  route: 'navigate-outline',
  photo: 'image-outline',
};

export function RejectionCard({ rejection }: { rejection: Rejection }): ReactNode {
  const { t, ...formatters } = useI18n();
  const styles = useStyles();
  const retry = useRetryRejections();
  const discardRejections = useRejectionDiscard();
  const entityLabel = t(`sync.rejections.entities.${rejection.entity}`);
  const recordName = getRecordName(rejection);
  const enteredValues = listEnteredValues(rejection, formatters);

  return (
    <Card style={styles.card}>
      <Row gap={12}>
        <IconBadge icon={ENTITY_ICONS[rejection.entity]} tone="neutral" size={40} />
        <Column fill>
          <Text variant="bodyStrong">{recordName || entityLabel}</Text>
          <Text variant="secondary" color="textMuted">
            {joinNonEmpty([
              recordName && entityLabel,
              t(`sync.rejections.actions.${getRejectedAction(rejection)}`),
              formatters.formatDateTime(new Date(rejection.createdAt)),
            ])}
          </Text>
        </Column>
        {recordName && <OpenRecordButton rejection={rejection} name={recordName} />}
      </Row>
      <Banner
        icon="alert-circle-outline"
        tone="warning"
        message={translateRejectionCode(t, rejection.code)}
      />
      {enteredValues.length > 0 && (
        <Column gap={8} style={styles.values}>
          {enteredValues.map(({ name, text }) => (
            <Column key={name}>
              <Text variant="secondary" color="textMuted">
                {t(`sync.rejections.fields.${name}`)}
              </Text>
              <Text selectable>{text}</Text>
            </Column>
          ))}
        </Column>
      )}
      <Row align="stretch" wrap>
        <Button
          label={t('sync.rejections.discard')}
          icon="trash-outline"
          variant="outlined"
          isCompact
          fill
          onPress={() => discardRejections([rejection])}
        />
        {canRetryRejection(rejection) && (
          <Button
            label={t('common.retry')}
            icon="refresh"
            variant="tonal"
            isCompact
            fill
            onPress={() => retry.mutate([rejection])}
          />
        )}
      </Row>
    </Card>
  );
}

const useStyles = createStyles(({ colors }) => ({
  card: { gap: 12, marginTop: 8, padding: 16 },
  values: { padding: 12, borderRadius: RADIUS.input, backgroundColor: colors.background },
}));
