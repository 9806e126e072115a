import type { ReactNode } from 'react';
import { RADIUS } from '@/constants/theme';
import { useTheme } from '@/context/ThemeContext';
import { getInitials } from '@/domain/contacts/names';
import { Column } from './Stack';
import { Text } from './Text';

export function Avatar({ name, size = 40 }: { name: string; size?: number }): ReactNode {
  const { colors } = useTheme();
  return (
    <Column
      aria-hidden
      align="center"
      justify="center"
      style={{
        width: size,
        height: size,
        borderRadius: RADIUS.round,
        backgroundColor: colors.avatar,
      }}
    >
      <Text
        variant="title"
        color="onAvatar"
        allowFontScaling={false}
        style={{ fontSize: Math.max(10, size * 0.35) }}
      >
        {getInitials(name)}
      </Text>
    </Column>
  );
}
