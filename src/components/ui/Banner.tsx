import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { RADIUS } from '@/constants/theme';
import { useTheme } from '@/context/ThemeContext';
import { type Action, Button } from './Button';
import { Icon, type IconName } from './Icon';
import { type Tone, TONES } from './IconBadge';
import { Column, Row } from './Stack';
import { Text } from './Text';

export interface BannerProps {
  icon: IconName;
  tone: Tone;
  message: string;
  actions?: Action[];
}

export function Banner({ icon, tone, message, actions = [] }: BannerProps): ReactNode {
  const { content, background } = TONES[tone];
  const backgroundColor = useTheme().colors[background];
  return (
    <Column gap={12} aria-live="polite" style={[styles.banner, { backgroundColor }]}>
      <Row>
        <Icon name={icon} size={18} color={content} />
        <Text variant="secondaryStrong" color={content} fill>
          {message}
        </Text>
      </Row>
      {actions.length > 0 && (
        <Row align="stretch" wrap>
          {actions.map((action) => (
            <Button key={action.label} {...action} variant="outlined" isCompact fill />
          ))}
        </Row>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({ banner: { padding: 12, borderRadius: RADIUS.input } });
