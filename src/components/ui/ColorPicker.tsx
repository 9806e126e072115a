import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { RECORD_COLORS } from '@/constants/colors';
import { RADIUS, TOUCH_TARGET } from '@/constants/theme';
import { useI18n } from '@/context/I18nContext';
import { Icon } from './Icon';
import { Column, Row } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

const COLOR_NAMES = Object.keys(RECORD_COLORS) as (keyof typeof RECORD_COLORS)[];

interface Props {
  value: string;
  onChange: (color: string) => void;
}

export function ColorPicker({ value, onChange }: Props): ReactNode {
  const { t } = useI18n();
  return (
    <Column gap={8}>
      <Text variant="secondaryStrong" color="textMuted">
        {t('common.color')}
      </Text>
      <Row role="radiogroup" aria-label={t('common.color')} wrap>
        {COLOR_NAMES.map((name) => {
          const color = RECORD_COLORS[name];
          return (
            <Touchable
              key={name}
              role="radio"
              aria-label={t(`common.colors.${name}`)}
              aria-checked={color === value}
              onPress={() => onChange(color)}
              style={[styles.swatch, { backgroundColor: color }]}
            >
              {color === value && <Icon name="checkmark" size={22} color="onBrand" />}
            </Touchable>
          );
        })}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  swatch: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.round,
  },
});
