import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { ColorName } from '@/constants/colors';
import { type Action, Button } from './Button';
import { Column, Row } from './Stack';
import { Text } from './Text';

interface HeaderProps {
  title: string;
  color?: ColorName;
  action?: Action;
}

export function SectionHeader({ title, color = 'textMuted', action }: HeaderProps): ReactNode {
  return (
    <Row justify="space-between" wrap style={styles.header}>
      <Text role="heading" variant="sectionLabel" color={color} shrink>
        {title}
      </Text>
      {action && <Button {...action} variant="text" isCompact style={styles.action} />}
    </Row>
  );
}

export function Section({ children, ...header }: HeaderProps & { children: ReactNode }): ReactNode {
  return (
    <Column gap={8}>
      <SectionHeader {...header} />
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: 28 },
  action: { marginVertical: -8, marginHorizontal: -12 },
});
