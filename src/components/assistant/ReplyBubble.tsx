import { type ReactNode, useEffect } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';

export const REPLY_MAX_WIDTH = 520;

export function ReplyBubble({
  message,
  children,
}: {
  message: string;
  children: ReactNode;
}): ReactNode {
  useEffect(() => AccessibilityInfo.announceForAccessibility(message), [message]);
  return (
    <Card style={styles.bubble}>
      <Text>{message}</Text>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  bubble: { width: '90%', maxWidth: REPLY_MAX_WIDTH, gap: 8, padding: 16 },
});
