import { type ReactNode, useState } from 'react';
import { Button } from '@/components/ui/Button';
import { QueryView } from '@/components/ui/QueryView';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { useI18n } from '@/context/I18nContext';
import { useInspector } from '@/context/InspectorContext';
import { useContactDeals } from '@/hooks/useDeals';
import { CompactDealCard } from './CompactDealCard';

const COLLAPSED_DEAL_COUNT = 5;

export function ContactDealsSection({ contactId }: { contactId: string }): ReactNode {
  const { t } = useI18n();
  const inspector = useInspector();
  const dealsQuery = useContactDeals(contactId);
  const [visibleCount, setVisibleCount] = useState(COLLAPSED_DEAL_COUNT);
  const addDeal = (): void => inspector.pushPanel('DealForm', { contactId });
  return (
    <Section title={t('deals.title')} action={{ label: t('deals.add'), onPress: addDeal }}>
      <QueryView query={dealsQuery}>
        {(deals) => (
          <>
            {deals.length === 0 && (
              <Text variant="secondary" color="textMuted">
                {t('deals.noContactDeals')}
              </Text>
            )}
            {deals.slice(0, visibleCount).map((deal) => (
              <CompactDealCard
                key={deal.id}
                deal={deal}
                onPress={() => inspector.pushPanel('Deal', { dealId: deal.id })}
              />
            ))}
            {deals.length > visibleCount && (
              <Button
                label={t('deals.showAll', { count: deals.length })}
                variant="text"
                isCompact
                onPress={() => setVisibleCount(Infinity)}
              />
            )}
          </>
        )}
      </QueryView>
    </Section>
  );
}
