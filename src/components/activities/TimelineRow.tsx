import { differenceInCalendarDays } from 'date-fns';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { IconBadge } from '@/components/ui/IconBadge';
import { Pill } from '@/components/ui/Pill';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { RECORD_COLORS } from '@/constants/colors';
import { RADIUS } from '@/constants/theme';
import { useI18n } from '@/context/I18nContext';
import { type ActivitySummary, isPlanned } from '@/domain/activities/activity';
import { toLocalDate } from '@/domain/dates';
import { joinNonEmpty } from '@/domain/text';
import { useMemberName } from '@/hooks/useMembers';
import { ACTIVITY_ICONS } from './activityIcons';

interface Props {
  activity: ActivitySummary;
  currentTimeMs: number;
  showsDeal: boolean;
  onPress: () => void;
}

export function TimelineRow({ activity, currentTimeMs, showsDeal, onPress }: Props): ReactNode {
  const { t, formatDate, formatDateTime } = useI18n();
  const authorName = useMemberName(activity.authorId);
  const at = new Date(activity.at);
  const isBeforeYesterday = differenceInCalendarDays(currentTimeMs, at) > 1;
  const caption = joinNonEmpty([
    authorName,
    showsDeal ? activity.dealTitle : null,
    activity.followUpDone ? t('activities.followUp.done') : null,
  ]);

  return (
    <Touchable onPress={onPress} style={styles.row}>
      <IconBadge icon={ACTIVITY_ICONS[activity.type]} />
      <Column fill gap={2}>
        <Row gap={6} wrap style={styles.header}>
          <Text variant="bodyStrong">{t(`activities.types.${activity.type}`)}</Text>
          {isPlanned(activity, currentTimeMs) && (
            <Pill label={t('activities.planned')} color={RECORD_COLORS.blue} variant="badge" />
          )}
          <Text variant="secondary" color="textMuted" style={styles.time}>
            {isBeforeYesterday ? formatDate(toLocalDate(at)) : formatDateTime(at)}
          </Text>
        </Row>
        {activity.note !== '' && (
          <Text variant="secondary" numberOfLines={6}>
            {activity.note}
          </Text>
        )}
        {caption !== '' && (
          <Text variant="secondary" color="textMuted" numberOfLines={2}>
            {caption}
          </Text>
        )}
      </Column>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: 12,
    marginHorizontal: -8,
    padding: 8,
    borderRadius: RADIUS.input,
  },
  header: { rowGap: 0 },
  time: { marginLeft: 'auto' },
});
