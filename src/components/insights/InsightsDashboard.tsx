import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { ChipRow } from '@/components/ui/Chip';
import { Column } from '@/components/ui/Stack';
import { useOwnerOptions } from '@/components/workspaces/OwnerField';
import { useI18n } from '@/context/I18nContext';
import { useWorkspace } from '@/context/WorkspaceContext';
import { type InsightsFilter, resolveCurrency } from '@/domain/insights/insightsFilter';
import { useLayout } from '@/hooks/useLayout';
import { useToday } from '@/hooks/useToday';
import { FilterMenu } from './FilterMenu';
import { OpenDealsSection } from './OpenDealsSection';
import { ResultsSection } from './ResultsSection';

export interface InsightsFilterProps {
  filter: InsightsFilter;
  onFilterChange: (filter: InsightsFilter) => void;
}

interface Props extends InsightsFilterProps {
  dealCurrencies: string[];
}

export function InsightsDashboard({ filter, dealCurrencies, onFilterChange }: Props): ReactNode {
  const { t } = useI18n();
  const { gutter } = useLayout();
  const owners = useOwnerOptions();
  // The selected owner may have left the workspace since.
  const owner = owners.find(({ value }) => value === filter.ownerId);
  const allOwners = { value: null, label: t('insights.filters.allOwners') };
  const currency = resolveCurrency(filter.currency, useWorkspace().currency, dealCurrencies);
  const scope = { currency, ownerId: owner?.value ?? null, today: useToday() };

  return (
    <ScrollView>
      <ChipRow inset={gutter}>
        {owners.length > 0 && (
          <FilterMenu
            label={owner ? t('insights.filters.owner', { name: owner.label }) : allOwners.label}
            icon="person-outline"
            options={[allOwners, ...owners]}
            value={scope.ownerId}
            onChange={(ownerId) => onFilterChange({ ...filter, ownerId })}
          />
        )}
        {dealCurrencies.length > 1 && (
          <FilterMenu
            label={t('insights.filters.currency', { currency })}
            icon="cash-outline"
            options={dealCurrencies.map((code) => ({ value: code, label: code }))}
            value={currency}
            onChange={(code) => onFilterChange({ ...filter, currency: code })}
          />
        )}
      </ChipRow>
      <Column style={[styles.sections, { paddingHorizontal: gutter }]}>
        <OpenDealsSection scope={scope} />
        <ResultsSection
          scope={scope}
          period={filter.period}
          onPeriodChange={(period) => onFilterChange({ ...filter, period })}
        />
      </Column>
    </ScrollView>
  );
}

const styles = StyleSheet.create({ sections: { gap: 24, paddingTop: 8, paddingBottom: 24 } });
