import type { ReactNode } from 'react';
import { View } from 'react-native';
import { FONTS, RADIUS } from '@/constants/theme';
import { useLayout } from '@/hooks/useLayout';
import { createStyles } from './createStyles';
import { Column } from './Stack';
import { Text } from './Text';

export interface FieldProps {
  label: string;
  hint?: string;
  error?: string;
  /** Shares the width of a `Row` with the other filling fields. Large text can wrap the row. */
  fill?: boolean;
}

interface Props extends FieldProps {
  isFocused?: boolean;
  children: ReactNode;
}

/** The label, frame and message that every form control shares. */
export function Field({ label, hint, error, fill, isFocused, children }: Props): ReactNode {
  const styles = useInputStyles();
  const { hasLargeText } = useLayout();
  return (
    <Column gap={4} fill={fill} style={fill && hasLargeText && { flexBasis: '100%' }}>
      <Text variant="secondaryStrong" color="textMuted" aria-hidden>
        {label}
      </Text>
      <View style={[styles.frame, isFocused && styles.focused, Boolean(error) && styles.invalid]}>
        {children}
      </View>
      {error || hint ? (
        <Text variant="secondary" color={error ? 'error' : 'textMuted'} aria-live="polite">
          {error || hint}
        </Text>
      ) : null}
    </Column>
  );
}

export const useInputStyles = createStyles(({ colors }) => ({
  frame: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 1,
    borderColor: colors.inputBorder,
    borderRadius: RADIUS.input,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.primary, boxShadow: `0px 0px 0px 1px ${colors.primary}` },
  invalid: { borderColor: colors.error, boxShadow: `0px 0px 0px 1px ${colors.error}` },
  input: {
    flex: 1,
    minWidth: 0,
    padding: 12,
    color: colors.text,
    fontFamily: FONTS.medium,
    fontSize: 15,
    // The frame shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: 104, textAlignVertical: 'top' },
}));
