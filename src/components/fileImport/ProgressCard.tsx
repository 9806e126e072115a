import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '@/components/ui/Card';
import type { IconName } from '@/components/ui/Icon';
import { IconBadge, type Tone } from '@/components/ui/IconBadge';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';

interface Props {
  icon: IconName;
  tone: Tone;
  title: string;
  subtitle: string;
  /** From 0 to 1. Without it, the card has no progress bar. */
  progress?: number;
  note?: string;
  children?: ReactNode;
}

export function ProgressCard({
  icon,
  tone,
  title,
  subtitle,
  progress,
  note,
  children,
}: Props): ReactNode {
  return (
    <Card style={styles.card}>
      <Row gap={12}>
        <IconBadge icon={icon} tone={tone} size={44} />
        <Column fill>
          <Text role="heading" aria-live="polite" variant="title">
            {title}
          </Text>
          <Text variant="secondary" color="textMuted">
            {subtitle}
          </Text>
        </Column>
      </Row>
      {progress !== undefined && <ProgressBar label={title} progress={progress} />}
      {note ? (
        <Text variant="secondary" color="textMuted">
          {note}
        </Text>
      ) : null}
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: 12, padding: 16 } });
