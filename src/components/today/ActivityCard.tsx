import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { RADIUS } from '@/constants/theme';
import { useInspectedId } from '@/context/InspectorContext';
import { useWorkspaceStore } from '@/context/WorkspaceContext';
import { type ActivitySummary, getLinkedRecord } from '@/domain/activities/activity';
import { joinNonEmpty } from '@/domain/text';
import { useLayout } from '@/hooks/useLayout';
import { useMemberName } from '@/hooks/useMembers';
import { useOpenLinkedRecord } from '@/hooks/useOpenLinkedRecord';

interface Props {
  activity: ActivitySummary;
  title: string;
  details: (string | null)[];
  leading: ReactNode;
  trailing: ReactNode;
}

/** Opens the activity's deal or contact, and names its author if that is a teammate. */
export function ActivityCard({ activity, title, details, leading, trailing }: Props): ReactNode {
  const { userId } = useWorkspaceStore();
  const authorName = useMemberName(activity.authorId);
  const openLinkedRecord = useOpenLinkedRecord();
  const { hasLargeText } = useLayout();
  const record = getLinkedRecord(activity);
  const inspectedId = useInspectedId(`${record.entity}Id`);

  return (
    <Card isSelected={record.id === inspectedId} style={styles.card}>
      {leading}
      <Touchable onPress={() => openLinkedRecord(record)} style={styles.text}>
        <Text variant="bodyStrong" numberOfLines={hasLargeText ? 3 : 2}>
          {title}
        </Text>
        <Text variant="secondary" color="textMuted" numberOfLines={3}>
          {joinNonEmpty([...details, activity.authorId === userId ? null : authorName])}
        </Text>
      </Touchable>
      <View style={!hasLargeText && styles.trailingRow}>{trailing}</View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', paddingVertical: 0, paddingHorizontal: 4 },
  trailingRow: { flexDirection: 'row', alignItems: 'center' },
  text: { flex: 1, paddingVertical: 12, paddingHorizontal: 2, borderRadius: RADIUS.badge },
});
