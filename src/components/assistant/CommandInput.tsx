import { type ReactNode, type Ref, useState } from 'react';
import { TextInput, View } from 'react-native';
import { useInputStyles } from '@/components/ui/Field';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Stack';
import { COMPACT_MAX_FONT_SCALE, RADIUS } from '@/constants/theme';
import { useTheme } from '@/context/ThemeContext';

interface Props {
  ref?: Ref<TextInput>;
  label: string;
  submitLabel: string;
  value: string;
  maxLength: number;
  isBusy?: boolean;
  onChange: (value: string) => void;
  onSubmit: (trimmedValue: string) => void;
}

export function CommandInput({
  ref,
  label,
  submitLabel,
  value,
  maxLength,
  isBusy,
  onChange,
  onSubmit,
}: Props): ReactNode {
  const { colors, isDark } = useTheme();
  const styles = useInputStyles();
  const [isFocused, setIsFocused] = useState(false);

  function submitValue(): void {
    if (value.trim() && !isBusy) {
      onSubmit(value.trim());
    }
  }

  return (
    <Row>
      <View
        style={[styles.frame, { flex: 1, borderRadius: RADIUS.round }, isFocused && styles.focused]}
      >
        <TextInput
          ref={ref}
          aria-label={label}
          value={value}
          maxLength={maxLength}
          maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
          placeholder={label}
          placeholderTextColor={colors.textMuted}
          cursorColor={colors.primary}
          keyboardAppearance={isDark ? 'dark' : 'light'}
          returnKeyType="send"
          onChangeText={onChange}
          onSubmitEditing={submitValue}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={[styles.input, { paddingHorizontal: 16 }]}
        />
      </View>
      <IconButton
        icon="arrow-up"
        label={submitLabel}
        color="onPrimary"
        background="primary"
        disabled={isBusy}
        onPress={submitValue}
      />
    </Row>
  );
}
