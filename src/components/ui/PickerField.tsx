import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { RADIUS } from '@/constants/theme';
import { useI18n } from '@/context/I18nContext';
import { joinNonEmpty } from '@/domain/text';
import { Field, type FieldProps } from './Field';
import { Icon, type IconName } from './Icon';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props extends FieldProps {
  valueText: string | null | undefined;
  icon?: IconName;
  onPress: () => void;
  onClear?: () => void;
}

/** A field that shows a value and opens a picker. */
export function PickerField({
  valueText,
  icon = 'chevron-down',
  onPress,
  onClear,
  ...field
}: Props): ReactNode {
  const { t } = useI18n();
  const isClearable = Boolean(valueText) && onClear !== undefined;
  return (
    <Field {...field}>
      <Touchable
        aria-label={joinNonEmpty([field.label, valueText], ', ')}
        onPress={onPress}
        style={styles.button}
      >
        <Text color={valueText ? 'text' : 'textMuted'} numberOfLines={2} fill>
          {valueText || t('common.select')}
        </Text>
        {!isClearable && <Icon name={icon} size={18} color="textMuted" />}
      </Touchable>
      {isClearable && (
        <IconButton
          icon="close"
          label={t('common.clearField', { label: field.label })}
          color="textMuted"
          background={null}
          onPress={onClear}
        />
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  button: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    padding: 12,
    borderRadius: RADIUS.input,
  },
});
