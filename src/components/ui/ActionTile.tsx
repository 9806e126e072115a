import type { ReactNode } from 'react';
import { RADIUS } from '@/constants/theme';
import type { Action } from './Button';
import { createStyles } from './createStyles';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

export function ActionTile({
  label,
  icon,
  disabled,
  onPress,
}: Required<Action> & { disabled?: boolean }): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      disabled={disabled}
      onPress={() => onPress()}
      style={[styles.tile, disabled && styles.disabled]}
    >
      <Icon name={icon} color="primary" />
      <Text
        variant="caption"
        color="primary"
        align="center"
        numberOfLines={2}
        maxFontSizeMultiplier={1.3}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  tile: {
    flex: 1,
    minHeight: 60,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 4,
    paddingVertical: 8,
    borderRadius: RADIUS.input,
    backgroundColor: colors.primaryContainer,
  },
  disabled: { opacity: 0.45 },
}));
