import type { ComponentProps, ReactNode } from 'react';
import { TouchableRipple } from 'react-native-paper';
import { useTheme } from '@/context/ThemeContext';

export type TouchableProps = Omit<ComponentProps<typeof TouchableRipple>, 'children'> & {
  children?: ReactNode;
};

/** The base of everything that can be tapped: a button with the platform's press feedback. */
export function Touchable({ children, ...props }: TouchableProps): ReactNode {
  const { colors } = useTheme();
  return (
    <TouchableRipple role="button" borderless rippleColor={colors.ripple} {...props}>
      <>{children}</>
    </TouchableRipple>
  );
}
