import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { Card } from '@/components/ui/Card';
import type { IconName } from '@/components/ui/Icon';
import { IconBadge } from '@/components/ui/IconBadge';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';

const MIN_CARD_WIDTH = 340;

interface Props {
  title: string;
  subtitle?: string;
  /** Shown beside the title. */
  accessory?: ReactNode;
  children: ReactNode;
}

/** Puts `ChartCard`s side by side where they fit. */
export function ChartRow({ children }: { children: ReactNode }): ReactNode {
  return (
    <Row gap={12} align="stretch" wrap>
      {children}
    </Row>
  );
}

export function ChartCard({ title, subtitle, accessory, children }: Props): ReactNode {
  const { fontScale } = useWindowDimensions();
  return (
    <Card style={[styles.card, { flexBasis: MIN_CARD_WIDTH * fontScale }]}>
      <Column role="group" aria-label={title} gap={12} style={styles.content}>
        <Row justify="space-between" wrap>
          <Column style={styles.titles}>
            <Text role="heading" variant="bodyStrong">
              {title}
            </Text>
            {subtitle ? (
              <Text variant="secondary" color="textMuted">
                {subtitle}
              </Text>
            ) : null}
          </Column>
          {accessory}
        </Row>
        {children}
      </Column>
    </Card>
  );
}

export function EmptyChart({ icon, message }: { icon: IconName; message: string }): ReactNode {
  return (
    <Column align="center" justify="center" gap={12} style={styles.empty}>
      <IconBadge icon={icon} tone="neutral" size={48} />
      <Text variant="secondary" color="textMuted" align="center">
        {message}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, flexShrink: 1, maxWidth: '100%', padding: 16 },
  content: { flexGrow: 1 },
  titles: { flexShrink: 1 },
  empty: { flexGrow: 1, paddingVertical: 16 },
});
