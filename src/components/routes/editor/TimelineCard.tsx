import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Column } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { RADIUS } from '@/constants/theme';
import { useLayout } from '@/hooks/useLayout';

export const TIMELINE_CARD_PADDING = 12;

interface Props {
  badge: ReactNode;
  title: string;
  subtitle?: string;
  hasWarning?: boolean;
  /** On the right or, with large text, below the subtitle. `onPress` covers it. */
  details?: ReactNode;
  /** A separate control at the right edge. */
  control?: ReactNode;
  onPress?: () => void;
}

export function TimelineCard({
  badge,
  title,
  subtitle,
  hasWarning,
  details,
  control,
  onPress,
}: Props): ReactNode {
  const { hasLargeText } = useLayout();
  const maxLineCount = hasLargeText ? 4 : 2;
  const contentStyle = [styles.content, Boolean(control) && styles.besideControl];
  const content = (
    <>
      {badge}
      <Column fill>
        <Text variant="bodyStrong" numberOfLines={maxLineCount}>
          {title}
        </Text>
        {subtitle ? (
          <Text
            variant="secondary"
            color={hasWarning ? 'warning' : 'textMuted'}
            numberOfLines={maxLineCount}
          >
            {subtitle}
          </Text>
        ) : null}
        {hasLargeText && details}
      </Column>
      {!hasLargeText && details && <View style={styles.details}>{details}</View>}
    </>
  );
  return (
    <Card style={styles.card}>
      {onPress ? (
        <Touchable onPress={() => onPress()} style={contentStyle}>
          {content}
        </Touchable>
      ) : (
        <View style={contentStyle}>{content}</View>
      )}
      {control}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', padding: 0 },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    padding: TIMELINE_CARD_PADDING,
    borderRadius: RADIUS.card,
  },
  details: { maxWidth: '40%' },
  besideControl: { paddingRight: 0 },
});
