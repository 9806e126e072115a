import type { ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import type { IconName } from '@/components/ui/Icon';
import { IconBadge } from '@/components/ui/IconBadge';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { type I18n, useI18n } from '@/context/I18nContext';
import { formatContactName } from '@/domain/contacts/names';
import { joinNonEmpty } from '@/domain/text';
import { useLayout } from '@/hooks/useLayout';
import type {
  DeletedRecord,
  RestorableEntity,
} from '@/services/database/repositories/deletedRecords';

const ICONS: Record<RestorableEntity, IconName> = {
  contact: 'person-outline',
  deal: 'albums-outline',
  activity: 'time-outline',
  route: 'navigate-outline',
};

export function DeletedRecordRow({
  record,
  onRestore,
}: {
  record: DeletedRecord;
  onRestore: () => void;
}): ReactNode {
  const i18n = useI18n();
  const { t } = i18n;
  const { title, description } = describeRecord(i18n, record);
  const { hasLargeText } = useLayout();
  const restoreButton = (
    <Button label={t('settings.deleted.restore')} variant="tonal" isCompact onPress={onRestore} />
  );
  return (
    <Card style={{ gap: 12 }}>
      <Row gap={12}>
        <IconBadge icon={ICONS[record.entity]} tone="neutral" size={40} />
        <Column fill>
          <Text variant="bodyStrong" numberOfLines={1}>
            {title}
          </Text>
          <Text variant="secondary" color="textMuted">
            {description}
          </Text>
          <Text variant="caption" color="textMuted">
            {t('settings.deleted.remainingDays', { count: record.remainingDays })}
          </Text>
        </Column>
        {!hasLargeText && restoreButton}
      </Row>
      {hasLargeText && restoreButton}
    </Card>
  );
}

function describeRecord(
  { t, formatLongDate }: I18n,
  record: DeletedRecord,
): { title: string; description: string } {
  const { entity, activityType, summary } = record;
  if (entity === 'contact') {
    return { title: formatContactName(record), description: t('settings.deleted.contact') };
  }
  if (entity === 'route') {
    return { title: formatLongDate(summary), description: t('settings.deleted.route') };
  }
  const typeLabel = activityType && t(`activities.types.${activityType}`);
  return { title: joinNonEmpty([typeLabel, summary]), description: formatContactName(record) };
}
