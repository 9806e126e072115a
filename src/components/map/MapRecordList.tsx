import type { ReactNode } from 'react';
import type { ViewStyle } from 'react-native';
import { ContactCard } from '@/components/contacts/ContactCard';
import { CompactDealCard } from '@/components/deals/CompactDealCard';
import { PagedList } from '@/components/ui/PagedList';
import { useI18n } from '@/context/I18nContext';
import { formatCustomerName } from '@/domain/contacts/names';
import type { MapLayer, RecordReference } from '@/domain/map/pins';
import { joinNonEmpty } from '@/domain/text';
import { useContactList } from '@/hooks/useContacts';
import { useMapDealList } from '@/hooks/useMapLists';
import type { MapListQuery } from '@/services/database/repositories/mapDeals';

interface Props {
  query: MapListQuery;
  emptyState: ReactNode;
  contentStyle?: ViewStyle;
  onPress: (reference: RecordReference) => void;
}

export function MapRecordList({ layer, ...props }: Props & { layer: MapLayer }): ReactNode {
  return layer === 'deals' ? <DealList {...props} /> : <ContactList {...props} />;
}

function ContactList({ query, onPress, ...listProps }: Props): ReactNode {
  return (
    <PagedList
      {...listProps}
      query={useContactList(query)}
      renderItem={(contact) => (
        <ContactCard
          contact={contact}
          onPress={({ id }) => onPress({ contactId: id, dealId: null })}
        />
      )}
    />
  );
}

function DealList({ query, onPress, ...listProps }: Props): ReactNode {
  const { formatMoney } = useI18n();
  return (
    <PagedList
      {...listProps}
      query={useMapDealList(query)}
      renderItem={(deal) => (
        <CompactDealCard
          deal={deal}
          description={joinNonEmpty([
            formatCustomerName(deal.contact),
            formatMoney(deal.value, deal.currency),
          ])}
          onPress={() => onPress({ contactId: deal.contactId, dealId: deal.id })}
        />
      )}
    />
  );
}
