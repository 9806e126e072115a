import type { ReactNode } from 'react';
import { View } from 'react-native';
import { SegmentedTabs } from '@/components/ui/SegmentedTabs';
import { RADIUS } from '@/constants/theme';
import { useI18n } from '@/context/I18nContext';
import { useTheme } from '@/context/ThemeContext';

interface Props {
  value: 'day' | 'week';
  /** Called when the other view is selected. */
  onSwitch: () => void;
}

export function RouteViewTabs({ value, onSwitch }: Props): ReactNode {
  const { t } = useI18n();
  const { shadow } = useTheme();
  return (
    <View style={{ borderRadius: RADIUS.input, boxShadow: shadow }}>
      <SegmentedTabs
        fitsContent
        options={[
          { value: 'day', label: t('routes.week.day') },
          { value: 'week', label: t('routes.week.title') },
        ]}
        value={value}
        onChange={(selectedValue) => selectedValue !== value && onSwitch()}
      />
    </View>
  );
}
