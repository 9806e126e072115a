import type { ReactNode } from 'react';
import type { ColorName } from '@/constants/colors';
import { RADIUS } from '@/constants/theme';
import { useTheme } from '@/context/ThemeContext';
import { Icon, type IconName } from './Icon';
import { Column } from './Stack';

export const TONES = {
  neutral: { content: 'textMuted', background: 'surfaceVariant' },
  primary: { content: 'primary', background: 'primaryContainer' },
  success: { content: 'success', background: 'successContainer' },
  warning: { content: 'warning', background: 'warningContainer' },
  error: { content: 'error', background: 'errorContainer' },
} satisfies Record<string, { content: ColorName; background: ColorName }>;

export type Tone = keyof typeof TONES;

interface Props {
  icon: IconName;
  tone?: Tone;
  size?: number;
}

export function IconBadge({ icon, tone = 'primary', size = 36 }: Props): ReactNode {
  const { content, background } = TONES[tone];
  const backgroundColor = useTheme().colors[background];
  return (
    <Column
      align="center"
      justify="center"
      style={{ width: size, height: size, borderRadius: RADIUS.round, backgroundColor }}
    >
      <Icon name={icon} size={size / 2} color={content} />
    </Column>
  );
}
