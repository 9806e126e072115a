import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { Chip } from '@/components/ui/Chip';
import { TOUCH_TARGET } from '@/constants/theme';
import { useI18n } from '@/context/I18nContext';

interface Props {
  label: string;
  /** Describes the chosen values. Null while the criterion is off. */
  summary: string | null;
  onPress: () => void;
  onClear: () => void;
}

export function CriterionChip({ label, summary, onPress, onClear }: Props): ReactNode {
  const { t } = useI18n();
  if (summary === null) {
    return <Chip label={label} trailingIcon="chevron-down" isFloating onPress={onPress} />;
  }
  return (
    <View>
      <Chip
        role="button"
        label={summary}
        trailingIcon="close"
        isSelected
        isFloating
        onPress={onPress}
      />
      <Pressable
        role="button"
        aria-label={t('common.clearField', { label })}
        onPress={onClear}
        style={styles.clearTarget}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  clearTarget: { position: 'absolute', top: 0, right: 0, bottom: 0, width: TOUCH_TARGET },
});
