import type { ReactNode } from 'react';
import { createStyles } from '@/components/ui/createStyles';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { RADIUS } from '@/constants/theme';
import { useI18n } from '@/context/I18nContext';
import { ACTIVITY_TYPES, type ActivityType } from '@/domain/activities/activity';
import { useLayout } from '@/hooks/useLayout';
import { ACTIVITY_ICONS } from './activityIcons';

interface Props {
  value: ActivityType;
  onChange: (type: ActivityType) => void;
}

export function ActivityTypePicker({ value, onChange }: Props): ReactNode {
  const { t } = useI18n();
  const styles = useStyles();
  const { hasLargeText } = useLayout();

  return (
    <Row role="radiogroup" aria-label={t('activities.form.type')} align="stretch" gap={6} wrap>
      {ACTIVITY_TYPES.map((type) => {
        const isSelected = type === value;
        const color = isSelected ? 'onPrimary' : 'primary';
        return (
          <Touchable
            key={type}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(type)}
            style={[
              styles.option,
              hasLargeText && styles.wideOption,
              isSelected && styles.selected,
            ]}
          >
            <Icon name={ACTIVITY_ICONS[type]} color={color} />
            <Text variant="caption" color={color}>
              {t(`activities.types.${type}`)}
            </Text>
          </Touchable>
        );
      })}
    </Row>
  );
}

const useStyles = createStyles(({ colors }) => ({
  option: {
    flexGrow: 1,
    minWidth: 60,
    minHeight: 60,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 4,
    padding: 4,
    borderRadius: RADIUS.input,
    backgroundColor: colors.primaryContainer,
  },
  wideOption: { minWidth: '30%' },
  selected: { backgroundColor: colors.primary },
}));
