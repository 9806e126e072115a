import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { TONES } from '@/components/ui/IconBadge';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { RADIUS } from '@/constants/theme';
import { useI18n } from '@/context/I18nContext';
import { useInspector } from '@/context/InspectorContext';
import { useTheme } from '@/context/ThemeContext';
import { type FollowUp, formatFollowUpTitle, getDueStatus } from '@/domain/activities/followUps';
import { useOpenFollowUps } from '@/hooks/useActivities';
import { useToday } from '@/hooks/useToday';
import type { ActivityScope } from '@/services/database/repositories/activityList';
import { CompleteFollowUpButton } from './CompleteFollowUpButton';
import { formatDueText } from './followUpText';
import { SnoozeMenu } from './SnoozeMenu';

/** The open follow-ups of a contact or a deal. Renders nothing when there are none. */
export function OpenFollowUps(scope: ActivityScope): ReactNode {
  const followUps = useOpenFollowUps(scope).data ?? [];
  return (
    followUps.length > 0 && (
      <Column gap={8}>
        {followUps.map((followUp) => (
          <FollowUpBanner key={followUp.id} followUp={followUp} />
        ))}
      </Column>
    )
  );
}

function FollowUpBanner({ followUp }: { followUp: FollowUp }): ReactNode {
  const i18n = useI18n();
  const { colors } = useTheme();
  const inspector = useInspector();
  const today = useToday();
  const isOverdue = getDueStatus(followUp.followUpDue, today) === 'overdue';
  const { content, background } = TONES[isOverdue ? 'error' : 'warning'];

  return (
    <Row gap={0} style={[styles.banner, { backgroundColor: colors[background] }]}>
      <CompleteFollowUpButton followUp={followUp} color={content} />
      <Touchable
        onPress={() => inspector.pushPanel('ActivityForm', { activity: followUp })}
        style={styles.text}
      >
        <Text variant="bodyStrong" numberOfLines={2}>
          {formatFollowUpTitle(i18n.t, followUp)}
        </Text>
        <Text variant="secondary" color={content}>
          {formatDueText(i18n, followUp.followUpDue, today)}
        </Text>
      </Touchable>
      <SnoozeMenu followUp={followUp} color={content} />
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: { paddingHorizontal: 4, borderRadius: RADIUS.input },
  text: { flex: 1, paddingVertical: 10 },
});
