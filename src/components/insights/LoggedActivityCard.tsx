import type { ReactNode } from 'react';
import { ACTIVITY_ICONS } from '@/components/activities/activityIcons';
import { Card } from '@/components/ui/Card';
import { IconBadge } from '@/components/ui/IconBadge';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useI18n } from '@/context/I18nContext';
import { useInspector } from '@/context/InspectorContext';
import { type ActivitySummary, getLinkedRecord, getNoteTitle } from '@/domain/activities/activity';
import { formatCustomerName } from '@/domain/contacts/names';
import { joinNonEmpty } from '@/domain/text';
import { useMemberName } from '@/hooks/useMembers';

/** Opens the activity's deal or contact on top of the list, so Back returns to it. */
export function LoggedActivityCard({ activity }: { activity: ActivitySummary }): ReactNode {
  const { t, formatDateTime } = useI18n();
  const { pushPanel } = useInspector();
  const authorName = useMemberName(activity.authorId);
  const { entity, id } = getLinkedRecord(activity);
  const openRecord = (): void =>
    entity === 'deal' ? pushPanel('Deal', { dealId: id }) : pushPanel('Contact', { contactId: id });

  return (
    <Card onPress={openRecord}>
      <Row gap={12}>
        <IconBadge icon={ACTIVITY_ICONS[activity.type]} />
        <Column fill>
          <Text variant="bodyStrong" numberOfLines={2}>
            {formatCustomerName(activity.contact)}
          </Text>
          <Text variant="secondary" numberOfLines={2}>
            {joinNonEmpty([t(`activities.types.${activity.type}`), getNoteTitle(activity)])}
          </Text>
          <Text variant="secondary" color="textMuted" numberOfLines={2}>
            {joinNonEmpty([formatDateTime(new Date(activity.at)), authorName])}
          </Text>
        </Column>
      </Row>
    </Card>
  );
}
