import type { ReactNode } from 'react';
import { SectionHeader } from '@/components/ui/Section';
import { Column } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { DueContactCard } from '@/components/visits/DueContactCard';
import { useI18n } from '@/context/I18nContext';
import { formatCustomerName } from '@/domain/contacts/names';
import type { RoutePlan } from '@/domain/routes/routePlan';
import { useInsertIntoRoute } from '@/hooks/useRoutePlanning';
import { useStopSuggestions } from '@/hooks/useVisits';

/** The due contacts near the route, each with its approximate detour. */
export function AlongTheWay({ plan }: { plan: RoutePlan }): ReactNode {
  const { t, formatDuration } = useI18n();
  const suggestions = useStopSuggestions(plan);
  const insertIntoRoute = useInsertIntoRoute(plan.id);
  if (suggestions.length === 0) {
    return null;
  }
  return (
    <Column role="group" aria-label={t('visits.alongTheWay.title')} gap={8}>
      <Column>
        <SectionHeader title={t('visits.alongTheWay.title')} />
        <Text variant="secondary" color="textMuted">
          {t('visits.alongTheWay.description')}
        </Text>
      </Column>
      {suggestions.map((contact) => (
        <DueContactCard
          key={contact.id}
          contact={contact}
          detail={t('visits.alongTheWay.detour', {
            duration: formatDuration(contact.detourMinutes * 60),
          })}
          action={{
            icon: 'add-circle-outline',
            label: t('visits.due.addToRoute', { name: formatCustomerName(contact) }),
            onPress: () => insertIntoRoute(contact.id),
          }}
        />
      ))}
    </Column>
  );
}
