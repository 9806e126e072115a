import { type ReactNode, type Ref, useState } from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import { MAX_FONT_SCALE } from '@/constants/theme';
import { useI18n } from '@/context/I18nContext';
import { useTheme } from '@/context/ThemeContext';
import { sanitizeLine, sanitizeText } from '@/domain/sanitizeText';
import { Field, type FieldProps, useInputStyles } from './Field';

export interface TextFieldProps extends FieldProps, TextInputProps {
  ref?: Ref<TextInput>;
  trailing?: ReactNode;
}

export function TextField({
  label,
  hint,
  error,
  fill,
  trailing,
  ...inputProps
}: TextFieldProps): ReactNode {
  const { t } = useI18n();
  const { colors, isDark } = useTheme();
  const styles = useInputStyles();
  const [isFocused, setIsFocused] = useState(false);
  const [text, setText] = useImmediateText(inputProps.value);
  return (
    <Field label={label} hint={hint} error={error} fill={fill} isFocused={isFocused}>
      <TextInput
        aria-label={label}
        placeholderTextColor={colors.textMuted}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        cursorColor={colors.primary}
        keyboardAppearance={isDark ? 'dark' : 'light'}
        // The number pads of iOS have no return key; this label adds a button above them.
        inputAccessoryViewButtonLabel={t('common.done')}
        // iOS keeps a multiline input above the keyboard only if the input itself does not scroll.
        scrollEnabled={!inputProps.multiline}
        {...inputProps}
        style={[styles.input, inputProps.multiline && styles.multiline]}
        value={text}
        onChangeText={(typedText) => {
          const newText = sanitizeInput(typedText, inputProps);
          setText(newText);
          inputProps.onChangeText?.(newText);
        }}
        onFocus={(event) => {
          setIsFocused(true);
          inputProps.onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          inputProps.onBlur?.(event);
        }}
      />
      {trailing}
    </Field>
  );
}

/** A password stays as typed, because it must match its stored hash. */
function sanitizeInput(text: string, { autoComplete, multiline }: TextInputProps): string {
  if (autoComplete?.endsWith('password')) {
    return text;
  }
  return multiline ? sanitizeText(text) : sanitizeLine(text);
}

/**
 * In a sheet, `value` passes through a portal and arrives one render after the keystroke. The
 * native input would restore the old text meanwhile, which moves the cursor and ends IME input.
 */
function useImmediateText(value = ''): [string, (text: string) => void] {
  const [text, setText] = useState(value);
  const [previousValue, setPreviousValue] = useState(value);
  if (value !== previousValue) {
    setPreviousValue(value);
    setText(value);
  }
  return [text, setText];
}
