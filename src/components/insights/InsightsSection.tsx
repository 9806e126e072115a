import type { ReactNode } from 'react';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';

interface Props {
  title: string;
  /** The dates that the section's figures cover. */
  subtitle: string;
  /** A filter that applies to this section only. */
  filter?: ReactNode;
  children: ReactNode;
}

export function InsightsSection({ title, subtitle, filter, children }: Props): ReactNode {
  return (
    <Column gap={12}>
      <Row justify="space-between" wrap>
        <Column style={{ flexShrink: 1 }}>
          <Text role="heading" variant="title">
            {title}
          </Text>
          <Text variant="secondary" color="textMuted">
            {subtitle}
          </Text>
        </Column>
        {filter}
      </Row>
      {children}
    </Column>
  );
}
