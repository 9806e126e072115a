import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Banner } from '@/components/ui/Banner';
import { useI18n } from '@/context/I18nContext';

interface Props {
  isWeekOver: boolean;
  isNothingDue: boolean;
  onPlanNextWeek: () => void;
}

/** Why the week has nothing to plan, and what to do about it. */
export function SetupNotice({ isWeekOver, isNothingDue, onPlanNextWeek }: Props): ReactNode {
  const { t } = useI18n();
  const navigation = useNavigation();
  const openContacts = (): void =>
    navigation.navigate('Tabs', { screen: 'Contacts' }, { pop: true });
  if (isWeekOver) {
    return (
      <Banner
        icon="calendar-outline"
        tone="warning"
        message={t('visits.planner.noDays')}
        actions={[{ label: t('visits.planner.planNextWeek'), onPress: onPlanNextWeek }]}
      />
    );
  }
  return (
    isNothingDue && (
      <Banner
        icon="checkmark-done-outline"
        tone="primary"
        message={t('visits.planner.nothingDue')}
        actions={[{ label: t('visits.planner.openContacts'), onPress: openContacts }]}
      />
    )
  );
}
