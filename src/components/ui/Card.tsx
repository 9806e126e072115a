import type { ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import { RADIUS } from '@/constants/theme';
import { createStyles } from './createStyles';
import { Touchable } from './Touchable';

interface Props {
  isSelected?: boolean;
  /** Set it to true or false to make the card a checkbox. */
  isChecked?: boolean;
  isFloating?: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
  onPress?: () => void;
  onLongPress?: () => void;
}

export function Card({
  isSelected,
  isChecked,
  isFloating,
  style,
  children,
  ...handlers
}: Props): ReactNode {
  const styles = useStyles();
  const cardStyle = [
    styles.card,
    (isChecked ?? isSelected) && styles.selected,
    isFloating && styles.floating,
    style,
  ];
  return handlers.onPress ? (
    <Touchable
      role={isChecked === undefined ? 'button' : 'checkbox'}
      aria-checked={isChecked}
      {...handlers}
      style={cardStyle}
    >
      {children}
    </Touchable>
  ) : (
    <View style={cardStyle}>{children}</View>
  );
}

const useStyles = createStyles(({ colors, shadow }) => ({
  card: {
    padding: 12,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADIUS.card,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.primaryContainer },
  floating: { boxShadow: shadow },
}));
