import { type ReactNode, useState } from 'react';
import { TextInput, View } from 'react-native';
import { MAX_FONT_SCALE } from '@/constants/theme';
import { useI18n } from '@/context/I18nContext';
import { useTheme } from '@/context/ThemeContext';
import { MAX_TEXT_LENGTH } from '@/domain/records';
import { useInputStyles } from './Field';
import { Icon } from './Icon';
import { IconButton } from './IconButton';

interface Props {
  label: string;
  placeholder?: string;
  value: string;
  isFloating?: boolean;
  autoFocus?: boolean;
  onChange: (value: string) => void;
}

export function SearchField({
  label,
  placeholder = label,
  value,
  isFloating,
  autoFocus,
  onChange,
}: Props): ReactNode {
  const { t } = useI18n();
  const { colors, shadow, isDark } = useTheme();
  const styles = useInputStyles();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View
      style={[
        styles.frame,
        { paddingLeft: 12 },
        isFloating && { borderColor: colors.surface, boxShadow: shadow },
        isFocused && { borderColor: colors.primary },
      ]}
    >
      <Icon name="search-outline" color="textMuted" />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={placeholder}
        placeholderTextColor={colors.textMuted}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        cursorColor={colors.primary}
        keyboardAppearance={isDark ? 'dark' : 'light'}
        autoCapitalize="none"
        autoCorrect={false}
        autoFocus={autoFocus}
        returnKeyType="search"
        maxLength={MAX_TEXT_LENGTH}
        value={value}
        onChangeText={onChange}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[styles.input, { paddingLeft: 8 }]}
      />
      {value !== '' && (
        <IconButton
          icon="close-circle"
          label={t('common.clearSearch')}
          color="textMuted"
          background={null}
          onPress={() => onChange('')}
        />
      )}
    </View>
  );
}
